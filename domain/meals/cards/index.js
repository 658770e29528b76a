// The dining card in each language, machine-translated from en.js. Only a headline names the person, so that no other
// sentence has to agree with them. `traps` names local dishes, so each language carries its own English for it.
import ar from './ar.js';
import cs from './cs.js';
import de from './de.js';
import el from './el.js';
import en from './en.js';
import es from './es.js';
import fi from './fi.js';
import fr from './fr.js';
import hr from './hr.js';
import it from './it.js';
import ja from './ja.js';
import ko from './ko.js';
import nl from './nl.js';
import pl from './pl.js';
import pt from './pt.js';
import th from './th.js';
import tr from './tr.js';
import zh from './zh.js';
import zhHant from './zh-Hant.js';

export const CARDS = { ar, cs, de, el, en, es, fi, fr, hr, it, ja, ko, nl, pl, pt, th, tr, zh, 'zh-Hant': zhHant };
