// All that Home and a ring can do without. It is one chunk, fetched as soon as the first screen is drawn.
export { AlarmCheckScreen } from '../alarm-check/alarm-check-screen';
export { PermissionsScreen } from '../alarm-check/permissions-screen';
export { AddBarcodeScreen } from '../barcodes/add-barcode-screen';
export { BarcodesScreen } from '../barcodes/barcodes-screen';
export { BedsideScreen } from '../bedside/bedside-screen';
export { DataScreen } from '../data/data-screen';
export { PrivacyScreen } from '../data/privacy-screen';
export { NextAlarmDialog } from '../everyday/next-alarm-dialog';
export { FreeDaysScreen } from '../plan/free-days-screen';
export { PlanFormScreen } from '../plan/plan-form-screen';
export { PlanScreen } from '../plan/plan-screen';
export { ProgressScreen } from '../progress/progress-screen';
export { SettingsScreen } from '../settings/settings-screen';
export { BarcodeTask } from '../tasks/barcode-task';
export { HoldTask } from '../tasks/hold-task';
export { PracticeScreen } from '../tasks/practice-screen';
