import { deckCases } from './deckCases';
import { deskCases } from './deskCases';
import { shelfCases } from './shelfCases';
import { couple } from './support';

// One server for all three, since starting it takes longer than the tests.
const setting = couple();
shelfCases(setting);
deskCases(setting);
deckCases(setting);
