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
  crash: { title: 'Something went wrong', text: 'Your visits and messages are safe.' },
};
