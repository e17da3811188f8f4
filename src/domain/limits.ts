/** Text limits count UTF-16 code units. The app and the relay enforce the same values. */
export const MAX_PARTNER_NAME_LENGTH = 30;
export const MAX_FAVOURITE_LABEL_LENGTH = 40;
export const MAX_MESSAGE_LENGTH = 1000;

export const MAX_FAVOURITE_COUNT = 200;
export const MAX_CONTEXT_MESSAGE_COUNT = 20;

/** Android cannot read a stored value above about 2 MB. */
export const MAX_TABLE_BYTE_COUNT = 1_500_000;
