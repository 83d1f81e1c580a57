import { appointments } from './appointments';
import { auth } from './auth';
import { automations } from './automations';
import { availability } from './availability';
import { calendar } from './calendar';
import { chat } from './chat';
import { clients } from './clients';
import { common } from './common';
import { consent } from './consent';
import { deposits } from './deposits';
import { forms } from './forms';
import { imports } from './imports';
import { notifications } from './notifications';
import { portfolio } from './portfolio';
import { profile } from './profile';
import { requests } from './requests';
import { settings } from './settings';
import { studio } from './studio';
import { triage } from './triage';

export const en = {
  appointments,
  auth,
  automations,
  availability,
  calendar,
  chat,
  clients,
  common,
  consent,
  deposits,
  forms,
  imports,
  notifications,
  portfolio,
  profile,
  requests,
  settings,
  studio,
  triage,
} as const;
