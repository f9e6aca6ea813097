/** What she has typed, ticked or photographed. Only once `store` has gone well must the phone keep it. */
export function noteDraft({ phone, record, signedIn }, fields, store: () => Promise<unknown>) {
  const { disk, state } = phone;
  const draft = { ...fields, person: signedIn(), isDiscarded: record.leaving === state.account };
  const { failedWrites } = disk;
  store().then(() => Object.assign(draft, { isStored: disk.failedWrites === failedWrites }));
  return draft;
}

/** She has agreed to lose these, by dismissing their card or by signing out. */
export function noteDiscarding(record, person, isMeant = (_draft) => true) {
  for (const draft of [...record.answers, ...record.problemTexts]) {
    draft.isDiscarded ||= draft.person === person && isMeant(draft);
  }
}

/** Of the signed-in user's drafts, the last in each field, if the phone must have it. */
export function draftsToKeep(phone, drafts, fieldOf: (draft) => string) {
  const hers = drafts.filter(({ person }) => person.userId === phone.state.user.id);
  const latest = new Map(hers.map((draft) => [fieldOf(draft), draft]));
  return [...latest.values()].filter(({ isStored, isDiscarded }) => isStored && !isDiscarded);
}
