import type { en } from './en';
import account from './hi/account.json';
import activity from './hi/activity.json';
import auth from './hi/auth.json';
import backup from './hi/backup.json';
import billing from './hi/billing.json';
import cash from './hi/cash.json';
import common from './hi/common.json';
import home from './hi/home.json';
import inventory from './hi/inventory.json';
import menuImport from './hi/menu-import.json';
import menu from './hi/menu.json';
import notifications from './hi/notifications.json';
import ordering from './hi/ordering.json';
import orders from './hi/orders.json';
import pin from './hi/pin.json';
import printing from './hi/printing.json';
import receipt from './hi/receipt.json';
import reports from './hi/reports.json';
import settings from './hi/settings.json';
import setup from './hi/setup.json';
import staff from './hi/staff.json';
import tables from './hi/tables.json';

export const hi: typeof en = {
  account,
  activity,
  auth,
  backup,
  billing,
  cash,
  common,
  home,
  inventory,
  menu,
  menuImport,
  notifications,
  ordering,
  orders,
  pin,
  printing,
  receipt,
  reports,
  settings,
  setup,
  staff,
  tables,
};
