import { about } from './about';
import { app } from './app';
import { availability } from './availability';
import { booking } from './booking';
import { call } from './call';
import { common } from './common';
import { coordinator } from './coordinator';
import { dropIn } from './dropIn';
import { errors } from './errors';
import { home } from './home';
import { messages } from './messages';
import { profile } from './profile';
import { signIn } from './signIn';
import { specialist } from './specialist';
import { visits } from './visits';

export const sv = {
  about,
  app,
  availability,
  booking,
  call,
  common,
  coordinator,
  dropIn,
  errors,
  home,
  messages,
  profile,
  signIn,
  specialist,
  visits,
};
