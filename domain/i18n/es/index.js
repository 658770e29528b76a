import formats from './formats.js';
import language from './language.js';

export default { formats, language };
