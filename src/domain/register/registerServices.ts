import type { RegisterDatabase } from '../../database/schema/registerSchema';
import type { Localization } from '../../i18n/localization';
import type { StoragePath } from '../../services/files';
import type { Services } from '../../services/services';

/** What is available before the register opens, and when it fails to. */
export interface AppServices extends Services {
  localization: Localization;
}

/** The first parameter of every use case. */
export interface RegisterServices extends AppServices {
  database: RegisterDatabase;
  /** Holds the database, `photos/` and `exports/`. File paths in the database are relative to it. */
  registerDirectory: StoragePath;
}
