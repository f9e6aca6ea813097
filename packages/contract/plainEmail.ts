/**
 * Marks that come along unseen when an address is copied, such as U+200F from right-to-left text.
 * PostgreSQL reads this pattern too, in an index: a change needs a migration.
 */
export const INVISIBLE_MARKS =
  "[\\u00AD\\u034F\\u061C\\u115F\\u1160\\u17B4\\u17B5\\u180B-\\u180F\\u200B-\\u200F\\u202A-\\u202E\\u2060-\\u206F\\uFE00-\\uFE0F\\uFEFF]";

const invisibleMarks = new RegExp(INVISIBLE_MARKS, "g");

/** An address as it looks. */
export const plainEmail = (email: string) => email.replace(invisibleMarks, "").trim();
