/** The limits that upgrade prompts quote. The server enforces them and reports the user's own. */
export const FREE_BOARD_LIMIT = 5;
export const PRO_BOARD_LIMIT = 30;
export const FREE_WEIGH_IN_LIMIT = 1;
export const PRO_WEIGH_IN_LIMIT = 8;
