import * as z from "zod/mini";

import {
  companyChangeRequest,
  companySchema,
  createCompanyRequest,
  invitedToSchema,
  inviteRequest,
  inviteSchema,
  invitesSchema,
  joinedSchema,
  joinRequest,
} from "../company";
import { idInAddress } from "../ids";
import { taskTypeChangeRequest, taskTypeRequest, taskTypeSchema, taskTypesSchema } from "../team";
import type { RouteTable } from "./route";

const typeParams = z.object({ id: idInAddress<"TaskTypeId">() });

const ALREADY_MEMBER = {
  409: "already_member, or credentials_needed if the caller has no address and password",
};
const NAME_TAKEN = { 409: "name_taken: another type has this name" };

export const companyRoutes = {
  "POST /companies": {
    summary: "Create a company, with the caller as its manager",
    who: "user",
    body: createCompanyRequest,
    status: 201,
    answer: joinedSchema,
    refusals: {
      403: "companies_closed",
      409: "already_member, or credentials_needed: the caller lacks an address or a password",
      429: "The server has had its day's new companies",
    },
  },
  "PATCH /company": {
    summary:
      "Change the company's name, time zone or how long it keeps photos. Dates and times stay as written",
    who: "manager",
    body: companyChangeRequest,
    answer: companySchema,
  },
  "GET /invites": {
    summary: "The invite codes that are still valid, newest first",
    who: "manager",
    answer: invitesSchema,
  },
  "DELETE /invites/{code}": {
    summary: "Revoke an invite code",
    who: "manager",
    params: joinRequest,
    status: 204,
    refusals: { 404: "No such code" },
  },
  "POST /invites": {
    summary: "Make an invite code",
    who: "manager",
    body: inviteRequest,
    status: 201,
    answer: inviteSchema,
    refusals: { 404: "No such group" },
  },
  "POST /join": {
    summary: "Join a company as an employee",
    who: "user",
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
  "POST /join/check": {
    summary: "The company that a valid invite code leads to. The code is not used up",
    who: "anyone",
    body: joinRequest,
    answer: invitedToSchema,
    refusals: { 404: "The code is not valid", 429: "The server has had too many wrong codes" },
  },
  "GET /task-types": {
    summary: "The company's task types",
    who: "member",
    answer: taskTypesSchema,
  },
  "POST /task-types": {
    summary: "Add a task type",
    who: "manager",
    body: taskTypeRequest,
    status: 201,
    answer: taskTypeSchema,
    refusals: NAME_TAKEN,
  },
  "PATCH /task-types/{id}": {
    summary: "Rename, recolour or retire a task type",
    who: "manager",
    params: typeParams,
    body: taskTypeChangeRequest,
    answer: taskTypeSchema,
    refusals: { 404: "No such type", ...NAME_TAKEN },
  },
} satisfies RouteTable;
