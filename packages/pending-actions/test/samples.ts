export const NOW = Date.parse("2027-01-06T12:00:00.000Z");

export const taskOf = (id: string, fields = {}) => ({
  id,
  title: `Task ${id}`,
  typeId: "type",
  date: "2027-01-06",
  dueThrough: "2027-01-06",
  points: 20,
  status: "assigned",
  note: null,
  givenAt: "2027-01-01T08:00:00.000Z",
  reopenedAt: null,
  completedAt: null,
  ...fields,
});
