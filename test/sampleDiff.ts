import { buildOutput } from './cliTexts';

/** A `diff all` with two rate profiles, of which the second is active. */
export function buildDiff(...globalLines: string[]): string {
  return buildOutput(
    'Betaflight 4.5.2',
    'board_name MATEKF405TE',
    'set craft_name = Bando',
    ...globalLines,
    'profile 0',
    'rateprofile 0',
    'set rateprofile_name = Cruise',
    'set roll_srate = 50',
    'rateprofile 1',
    'set rateprofile_name = Rip',
    'set roll_rc_rate = 20',
    'set roll_srate = 90',
    'set thr_expo = 35',
    '# restore original rateprofile selection',
    'rateprofile 1',
  );
}
