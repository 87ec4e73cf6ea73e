import type {Locale} from '../../types';
import {account} from './account';
import {auth} from './auth';
import {batch} from './batch';
import {common} from './common';
import {csv} from './csv';
import {customers} from './customers';
import {errors} from './errors';
import {intake} from './intake';
import {ledger} from './ledger';
import {lots} from './lots';
import {messages} from './messages';
import {navigation} from './navigation';
import {outbox} from './outbox';
import {photos} from './photos';
import {pickup} from './pickup';
import {portal} from './portal';
import {printing} from './printing';
import {push} from './push';
import {reports} from './reports';
import {settings} from './settings';
import {staff} from './staff';

export const ta: Locale = {
  account,
  auth,
  batch,
  common,
  csv,
  customers,
  errors,
  intake,
  ledger,
  lots,
  messages,
  navigation,
  outbox,
  photos,
  pickup,
  portal,
  printing,
  push,
  reports,
  settings,
  staff,
};
