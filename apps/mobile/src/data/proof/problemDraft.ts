import type { ProblemDraft, ProblemSubject, ProofDrafts } from "./proofDrafts";

type Holders = { proofDrafts: ProofDrafts; newId: () => string };
type Content = Pick<ProblemDraft, "text" | "photoIds" | "groupId">;

const EMPTY: Content = { text: "", photoIds: [] };

export const readProblemDraft = ({ proofDrafts }: Holders, subject: ProblemSubject): Content =>
  proofDrafts.read(subject) ?? EMPTY;

/**
 * Gives whether the change was stored. Each change gets a new id: a draft that outlived its sending
 * is then the same problem if it is sent as it was, and another if she has changed it.
 */
export async function changeProblemDraft(
  holders: Holders,
  subject: ProblemSubject,
  change: Partial<Content>,
) {
  const { proofDrafts, newId } = holders;
  const { text, photoIds, groupId } = { ...readProblemDraft(holders, subject), ...change };
  if (text || photoIds.length > 0 || groupId) {
    return proofDrafts.write({ ...subject, id: newId(), text, photoIds, groupId });
  }
  await proofDrafts.remove(subject);
  return true;
}

export function removeProblemPhoto(holders: Holders, subject: ProblemSubject, photoId: string) {
  const photoIds = readProblemDraft(holders, subject).photoIds.filter((id) => id !== photoId);
  return changeProblemDraft(holders, subject, { photoIds });
}
