export const MAIN_FILE = 'journal.json';
export const TEMP_FILE = 'journal.tmp.json';
export const PREVIOUS_FILE = 'journal.previous.json';

/** In the order in which a launch tries them. */
export const JOURNAL_FILES = [MAIN_FILE, TEMP_FILE, PREVIOUS_FILE];
