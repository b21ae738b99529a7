/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type {
  AdminInvitationRequest,
  ApprovalRequest,
  CountPeopleParams,
  DeclineRequest,
  DisableRequest,
  FacultyLinkRequest,
  ListPeopleParams,
  PaginatedPersonList,
  PatchedPersonCorrectionRequest,
  PeopleCounts,
  Person,
  ResidentMoveRequest,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const listPeople = (
  params?: ListPeopleParams,
  options?: SecondParameter<typeof sendRequest<PaginatedPersonList>>,
) => {
  return sendRequest<PaginatedPersonList>({ url: `/api/people`, method: 'GET', params }, options);
};
export const getPerson = (
  personId: string,
  options?: SecondParameter<typeof sendRequest<Person>>,
) => {
  return sendRequest<Person>({ url: `/api/people/${personId}`, method: 'GET' }, options);
};
export const correctPerson = (
  personId: string,
  patchedPersonCorrectionRequest?: PatchedPersonCorrectionRequest,
  options?: SecondParameter<typeof sendRequest<Person>>,
) => {
  return sendRequest<Person>(
    {
      url: `/api/people/${personId}`,
      method: 'PATCH',
      headers: { 'Content-Type': 'application/json' },
      data: patchedPersonCorrectionRequest,
    },
    options,
  );
};
export const approvePerson = (
  personId: string,
  approvalRequest?: ApprovalRequest,
  options?: SecondParameter<typeof sendRequest<Person>>,
) => {
  return sendRequest<Person>(
    {
      url: `/api/people/${personId}/approve`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: approvalRequest,
    },
    options,
  );
};
export const declinePerson = (
  personId: string,
  declineRequest: DeclineRequest,
  options?: SecondParameter<typeof sendRequest<Person>>,
) => {
  return sendRequest<Person>(
    {
      url: `/api/people/${personId}/decline`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: declineRequest,
    },
    options,
  );
};
export const disablePerson = (
  personId: string,
  disableRequest?: DisableRequest,
  options?: SecondParameter<typeof sendRequest<Person>>,
) => {
  return sendRequest<Person>(
    {
      url: `/api/people/${personId}/disable`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: disableRequest,
    },
    options,
  );
};
export const enablePerson = (
  personId: string,
  options?: SecondParameter<typeof sendRequest<Person>>,
) => {
  return sendRequest<Person>({ url: `/api/people/${personId}/enable`, method: 'POST' }, options);
};
export const moveResidents = (
  personId: string,
  residentMoveRequest: ResidentMoveRequest,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/api/people/${personId}/move-residents`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: residentMoveRequest,
    },
    options,
  );
};
export const resendInvitation = (
  personId: string,
  options?: SecondParameter<typeof sendRequest<Person>>,
) => {
  return sendRequest<Person>(
    { url: `/api/people/${personId}/resend-invitation`, method: 'POST' },
    options,
  );
};
export const countPeople = (
  params?: CountPeopleParams,
  options?: SecondParameter<typeof sendRequest<PeopleCounts>>,
) => {
  return sendRequest<PeopleCounts>({ url: `/api/people/counts`, method: 'GET', params }, options);
};
export const inviteAdmin = (
  adminInvitationRequest: AdminInvitationRequest,
  options?: SecondParameter<typeof sendRequest<Person>>,
) => {
  return sendRequest<Person>(
    {
      url: `/api/people/invite-admin`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: adminInvitationRequest,
    },
    options,
  );
};
export const linkCoGuide = (
  facultyLinkRequest: FacultyLinkRequest,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/api/people/link-co-guide`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: facultyLinkRequest,
    },
    options,
  );
};
export const linkGuide = (
  facultyLinkRequest: FacultyLinkRequest,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/api/people/link-guide`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: facultyLinkRequest,
    },
    options,
  );
};
export const unlinkCoGuide = (
  facultyLinkRequest: FacultyLinkRequest,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/api/people/unlink-co-guide`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: facultyLinkRequest,
    },
    options,
  );
};
export type ListPeopleResult = NonNullable<Awaited<ReturnType<typeof listPeople>>>;
export type GetPersonResult = NonNullable<Awaited<ReturnType<typeof getPerson>>>;
export type CorrectPersonResult = NonNullable<Awaited<ReturnType<typeof correctPerson>>>;
export type ApprovePersonResult = NonNullable<Awaited<ReturnType<typeof approvePerson>>>;
export type DeclinePersonResult = NonNullable<Awaited<ReturnType<typeof declinePerson>>>;
export type DisablePersonResult = NonNullable<Awaited<ReturnType<typeof disablePerson>>>;
export type EnablePersonResult = NonNullable<Awaited<ReturnType<typeof enablePerson>>>;
export type MoveResidentsResult = NonNullable<Awaited<ReturnType<typeof moveResidents>>>;
export type ResendInvitationResult = NonNullable<Awaited<ReturnType<typeof resendInvitation>>>;
export type CountPeopleResult = NonNullable<Awaited<ReturnType<typeof countPeople>>>;
export type InviteAdminResult = NonNullable<Awaited<ReturnType<typeof inviteAdmin>>>;
export type LinkCoGuideResult = NonNullable<Awaited<ReturnType<typeof linkCoGuide>>>;
export type LinkGuideResult = NonNullable<Awaited<ReturnType<typeof linkGuide>>>;
export type UnlinkCoGuideResult = NonNullable<Awaited<ReturnType<typeof unlinkCoGuide>>>;
