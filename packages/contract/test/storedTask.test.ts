import { expect, test } from "vitest";

import { taskSchema } from "..";

const ID = "7be45e3e-a339-4473-bd5f-fe73ec2e91f7";

test("a task cached by release 1.0.0 is read whole, as an ordinary task", () => {
  const cached = {
    id: ID,
    companyId: ID,
    assigneeId: ID,
    assignerId: ID,
    assignerName: "Maria",
    title: "Clean room 101",
    description: "",
    typeId: ID,
    typeName: "Cleaning",
    typeColor: "#0369a1",
    date: "2027-01-06",
    start: "09:00",
    durationMin: 30,
    points: 20,
    status: "assigned",
    note: null,
    dueThrough: "2027-01-06",
    givenAt: "2027-01-06T08:00:00.000Z",
    reopenedAt: null,
    completedAt: null,
    receivedAt: null,
    updatedAt: "2027-01-06T08:00:00.000Z",
  };
  expect(taskSchema.parse(cached)).toMatchObject({ ...cached, overnight: false });
});
