import { LIMITS } from "@shiftpoints/contract";

import { t } from "../../strings/i18n";

// Password managers go by these hints.
export const emailInput = () =>
  ({
    label: t("account.email"),
    inputMode: "email",
    autoComplete: "username",
    autoCapitalize: "none",
    autoCorrect: false,
  }) as const;

export const passwordInput = () =>
  ({
    label: t("account.password"),
    secureTextEntry: true,
    autoComplete: "current-password",
    autoCapitalize: "none",
    enterKeyHint: "go",
  }) as const;

export const newPasswordInput = () =>
  ({
    ...passwordInput(),
    autoComplete: "new-password",
    hint: t("account.passwordHint", { count: LIMITS.password.min }),
  }) as const;

export const nameInput = () =>
  ({
    label: t("account.name"),
    autoComplete: "name",
    autoCapitalize: "words",
  }) as const;
