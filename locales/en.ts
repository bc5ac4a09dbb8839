import account from './en/account.json';
import activity from './en/activity.json';
import auth from './en/auth.json';
import backup from './en/backup.json';
import billing from './en/billing.json';
import cash from './en/cash.json';
import common from './en/common.json';
import home from './en/home.json';
import inventory from './en/inventory.json';
import menuImport from './en/menu-import.json';
import menu from './en/menu.json';
import notifications from './en/notifications.json';
import ordering from './en/ordering.json';
import orders from './en/orders.json';
import pin from './en/pin.json';
import printing from './en/printing.json';
import receipt from './en/receipt.json';
import reports from './en/reports.json';
import settings from './en/settings.json';
import setup from './en/setup.json';
import staff from './en/staff.json';
import tables from './en/tables.json';

export const en = {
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
