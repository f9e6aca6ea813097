import {
  createCompanyRequest,
  inviteRequest,
  inviteSchema,
  joinedSchema,
  joinRequest,
  taskTypeChangeRequest,
  taskTypeRequest,
  taskTypeSchema,
  taskTypesSchema,
} from "@shiftpoints/contract";

import { onlyRow } from "../../infra/database/database";
import { notFound } from "../../lib/apiError";
import { idParams, recordId } from "../../lib/ids";
import type { Feature } from "../../lib/route";
import { createCompanyUsecase } from "./companyUsecase";
import { insertTaskTypes, listTaskTypes, updateTaskType } from "./taskTypeRepository";

const ALREADY_MEMBER = { 409: "The caller already belongs to a company" };

export const companyRoutes: Feature = (route, guards, services) => {
  const { db } = services.database;
  const company = createCompanyUsecase(services);

  route(
    {
      method: "post",
      path: "/companies",
      summary: "Create a company, with the caller as its manager",
      guard: guards.user,
      body: createCompanyRequest,
      status: 201,
      answer: joinedSchema,
      refusals: ALREADY_MEMBER,
    },
    ({ caller, body }) => company.create(caller.userId, body),
  );

  route(
    {
      method: "post",
      path: "/invites",
      summary: "Make an invite code",
      guard: guards.manager,
      body: inviteRequest,
      status: 201,
      answer: inviteSchema,
    },
    ({ caller, body }) => company.invite(caller, body),
  );

  route(
    {
      method: "post",
      path: "/join",
      summary: "Join a company as an employee",
      guard: guards.user,
      body: joinRequest,
      status: 201,
      answer: joinedSchema,
      refusals: {
        ...ALREADY_MEMBER,
        404: "The code is unknown",
        410: "The code has expired, is used up, or is older than the caller's removal",
        429: "Too many wrong codes",
      },
    },
    ({ caller, body }) => company.join(caller.userId, body.code),
  );

  route(
    {
      method: "get",
      path: "/task-types",
      summary: "The company's task types",
      guard: guards.member,
      answer: taskTypesSchema,
    },
    async ({ caller }) => ({ taskTypes: await listTaskTypes(db, caller) }),
  );

  route(
    {
      method: "post",
      path: "/task-types",
      summary: "Add a task type",
      guard: guards.manager,
      body: taskTypeRequest,
      status: 201,
      answer: taskTypeSchema,
    },
    ({ caller, body }) => insertTaskTypes(db, caller.companyId, [body]).then(onlyRow),
  );

  route(
    {
      method: "patch",
      path: "/task-types/{id}",
      summary: "Rename or recolour a task type",
      guard: guards.manager,
      params: idParams,
      body: taskTypeChangeRequest,
      answer: taskTypeSchema,
      refusals: { 404: "No such type" },
    },
    async ({ caller: { companyId }, params, body }) => {
      const type = await updateTaskType(db, { companyId, id: recordId(params.id, "Type") }, body);
      if (!type) throw notFound("Type");
      return type;
    },
  );
};
