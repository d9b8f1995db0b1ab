export const app = {
  tabs: {
    Home: 'Home',
    Visits: 'My visits',
    Messages: 'Messages',
    MyDay: 'My day',
    Availability: 'Availability',
    Dashboard: 'Dashboard',
    Book: 'Book',
    Profile: 'Profile',
  },
  notSecure: {
    title: "This address isn't secure",
    text: 'Open Hemstund at an address that starts with https://, or use the app on your phone.',
  },
  crash: { title: 'Something went wrong', text: 'Your visits and messages are safe.' },
};
