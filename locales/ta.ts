import type { en } from './en';
import account from './ta/account.json';
import activity from './ta/activity.json';
import auth from './ta/auth.json';
import backup from './ta/backup.json';
import billing from './ta/billing.json';
import cash from './ta/cash.json';
import common from './ta/common.json';
import home from './ta/home.json';
import inventory from './ta/inventory.json';
import menuImport from './ta/menu-import.json';
import menu from './ta/menu.json';
import notifications from './ta/notifications.json';
import ordering from './ta/ordering.json';
import orders from './ta/orders.json';
import pin from './ta/pin.json';
import printing from './ta/printing.json';
import receipt from './ta/receipt.json';
import reports from './ta/reports.json';
import settings from './ta/settings.json';
import setup from './ta/setup.json';
import staff from './ta/staff.json';
import tables from './ta/tables.json';

export const ta: typeof en = {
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
