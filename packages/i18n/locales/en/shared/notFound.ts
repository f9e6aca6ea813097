/** By the kind of record. */
export const notFound = {
  Address: "Address not found",
  Group: "Group not found",
  Invite: "Invite code not found",
  Member: "Member not found",
  Photo: "Photo not found",
  Problem: "Problem not found",
  Routine: "Routine not found",
  Task: "Task not found",
  Type: "Type not found",
} as const;
