import { createSqliteDatabase } from '../../../dev/fakes/sqlite';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings';
import { createRepositories } from '../repositories';

const DEFAULTS: Settings = { ...DEFAULT_SETTINGS, units: 'imperial' };

it('returns the given defaults on a fresh install', async () => {
  const { settings } = createRepositories(await createSqliteDatabase());

  expect(settings.readSettings(DEFAULTS)).toEqual(DEFAULTS);
});

it('returns the latest written value of each setting', async () => {
  const { settings } = createRepositories(await createSqliteDatabase());

  settings.writeSettings({ stopHoldS: 10, autoRearm: true });
  settings.writeSettings({ stopHoldS: 12 });

  expect(settings.readSettings(DEFAULTS)).toEqual({ ...DEFAULTS, stopHoldS: 12, autoRearm: true });
});
