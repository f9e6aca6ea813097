import { languageField, type User, type UserId } from "@shiftpoints/contract";
import { DEFAULT_LANGUAGE, type Language, pickLanguage } from "@shiftpoints/i18n";
import { parseStored } from "@shiftpoints/pending-actions";
import { Mutex } from "async-mutex";
import { retry } from "es-toolkit/function";
import * as z from "zod/mini";

import type { Ports } from "../../device/ports";
import { currentLanguage, showLanguage } from "../../strings/i18n";
import { storageKeys } from "../cache/storageKeys";
import { isRefusal } from "../http/apiError";
import { requestTo } from "../http/request";
import type { Account } from "./account";

const RETRY_WORDS_MS = 2000;

const ignore = () => undefined;

const choiceSchema = z.object({
  language: languageField,
  /** What the phone itself was set to. */
  phoneLanguage: languageField,
  /** Absent for a choice made while signed out, which goes to whoever signs in next. */
  userId: z.optional(z.string()),
  /** What the server last said that her language is. */
  accountLanguage: z.optional(languageField),
  isUnsent: z.optional(z.boolean()),
});
type Choice = z.infer<typeof choiceSchema>;

/** Someone who was reading the phone's language goes on doing so when that is changed. */
function onPhone(stored: Choice | null | undefined, phoneLanguage: Language): Choice | undefined {
  if (!stored || stored.phoneLanguage === phoneLanguage) return stored ?? undefined;
  if (stored.language !== stored.phoneLanguage) return stored;
  return { ...stored, language: phoneLanguage, phoneLanguage, isUnsent: true };
}

/** The choice, given who is signed in and what her account says. */
function forUser(choice: Choice | undefined, user: User, phoneLanguage: Language): Choice {
  const accountLanguage = user.language;
  if (choice?.userId === user.id) {
    if (choice.accountLanguage === accountLanguage) return choice;
    // A choice on another phone is followed, unless one made here is still to be sent.
    const language = choice.isUnsent ? choice.language : accountLanguage;
    return { ...choice, language, accountLanguage };
  }
  // An account has the default language also when nobody ever chose one.
  const usual = accountLanguage === DEFAULT_LANGUAGE ? phoneLanguage : accountLanguage;
  const language = choice && !choice.userId ? choice.language : usual;
  const isUnsent = language !== accountLanguage;
  return { language, phoneLanguage, userId: user.id, accountLanguage, isUnsent };
}

type SignedIn = () => { account?: Account; user?: User };

/** The language that this phone shows, kept in step with the account's, which pushes follow. */
export function createChosenLanguage({ storage, languageTags }: Ports, signedIn: SignedIn) {
  const phoneLanguage = () => pickLanguage(languageTags());
  const changes = new Mutex();
  let choice: Choice | undefined;
  let isSending = false;

  async function read() {
    const stored = parseStored(choiceSchema, await storage.getItem(storageKeys.language));
    choice = onPhone(stored, phoneLanguage());
  }

  /** On a full phone the choice still holds until the app is closed. */
  const change = (next: () => Choice | undefined) =>
    changes.runExclusive(async () => {
      const changed = next();
      if (!changed || changed === choice) return;
      if (changed.language !== currentLanguage()) await showLanguage(changed.language);
      choice = changed;
      await storage.setItem(storageKeys.language, JSON.stringify(changed)).catch(ignore);
    });

  /** Tells the server of a choice that it lacks. Never rejects. */
  async function send() {
    const { account } = signedIn();
    if (isSending || !account) return;
    isSending = true;
    try {
      while (choice?.isUnsent && choice.userId === account.userId) {
        const { language } = choice;
        await account.send(requestTo("PATCH /me", { body: { language } })).catch((error) => {
          // A server of an earlier release does not have this language.
          if (!isRefusal(error, 400)) throw error;
        });
        await change(() =>
          choice?.language === language && choice.userId === account.userId
            ? { ...choice, isUnsent: false }
            : choice,
        );
      }
    } catch {
      // It is tried again when the server next answers.
    } finally {
      isSending = false;
    }
  }

  return {
    send,

    /** Nothing can be drawn without words, so this waits for them, in any language. */
    load: () =>
      changes.runExclusive(async () => {
        try {
          await read();
        } finally {
          const language = choice?.language ?? phoneLanguage();
          const show = () => showLanguage(language).catch(() => showLanguage(DEFAULT_LANGUAGE));
          await retry(show, { delay: RETRY_WORDS_MS });
        }
      }),

    /** Works offline. Rejects, and changes nothing, if a browser cannot fetch the words. */
    async choose(language: Language) {
      await change(() => {
        const { user } = signedIn();
        const owner = user && { userId: user.id, accountLanguage: user.language, isUnsent: true };
        return { language, phoneLanguage: phoneLanguage(), ...owner };
      });
      send();
    },

    /** For when someone has signed in, or the server has told of her account. Never rejects. */
    async followUser() {
      await change(() => {
        const { user } = signedIn();
        return user && forUser(choice, user, phoneLanguage());
      }).catch(ignore);
      await send();
    },

    forget: (userId: UserId) =>
      changes.runExclusive(async () => {
        if (choice?.userId !== userId) return;
        choice = undefined;
        await storage.removeItem(storageKeys.language);
      }),
  };
}
