/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type {
  DepartmentDetail,
  DepartmentNameRequest,
  HodAppointmentRequest,
  NewDepartmentRequest,
  Specialty,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const listDepartmentDetails = (
  options?: SecondParameter<typeof sendRequest<DepartmentDetail[]>>,
) => {
  return sendRequest<DepartmentDetail[]>({ url: `/api/departments`, method: 'GET' }, options);
};
export const createDepartment = (
  newDepartmentRequest: NewDepartmentRequest,
  options?: SecondParameter<typeof sendRequest<DepartmentDetail>>,
) => {
  return sendRequest<DepartmentDetail>(
    {
      url: `/api/departments`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: newDepartmentRequest,
    },
    options,
  );
};
export const getDepartment = (
  departmentId: string,
  options?: SecondParameter<typeof sendRequest<DepartmentDetail>>,
) => {
  return sendRequest<DepartmentDetail>(
    { url: `/api/departments/${departmentId}`, method: 'GET' },
    options,
  );
};
export const renameDepartment = (
  departmentId: string,
  departmentNameRequest: DepartmentNameRequest,
  options?: SecondParameter<typeof sendRequest<DepartmentDetail>>,
) => {
  return sendRequest<DepartmentDetail>(
    {
      url: `/api/departments/${departmentId}`,
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      data: departmentNameRequest,
    },
    options,
  );
};
export const deleteDepartment = (
  departmentId: string,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>({ url: `/api/departments/${departmentId}`, method: 'DELETE' }, options);
};
export const appointHod = (
  departmentId: string,
  hodAppointmentRequest: HodAppointmentRequest,
  options?: SecondParameter<typeof sendRequest<DepartmentDetail>>,
) => {
  return sendRequest<DepartmentDetail>(
    {
      url: `/api/departments/${departmentId}/hod`,
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      data: hodAppointmentRequest,
    },
    options,
  );
};
export const listOfferedSpecialties = (
  departmentId: string,
  options?: SecondParameter<typeof sendRequest<Specialty[]>>,
) => {
  return sendRequest<Specialty[]>(
    { url: `/api/departments/${departmentId}/specialties`, method: 'GET' },
    options,
  );
};
export const offerSpecialty = (
  departmentId: string,
  specialtyId: string,
  options?: SecondParameter<typeof sendRequest<DepartmentDetail>>,
) => {
  return sendRequest<DepartmentDetail>(
    { url: `/api/departments/${departmentId}/specialties/${specialtyId}`, method: 'PUT' },
    options,
  );
};
export const withdrawSpecialty = (
  departmentId: string,
  specialtyId: string,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    { url: `/api/departments/${departmentId}/specialties/${specialtyId}`, method: 'DELETE' },
    options,
  );
};
export type ListDepartmentDetailsResult = NonNullable<
  Awaited<ReturnType<typeof listDepartmentDetails>>
>;
export type CreateDepartmentResult = NonNullable<Awaited<ReturnType<typeof createDepartment>>>;
export type GetDepartmentResult = NonNullable<Awaited<ReturnType<typeof getDepartment>>>;
export type RenameDepartmentResult = NonNullable<Awaited<ReturnType<typeof renameDepartment>>>;
export type DeleteDepartmentResult = NonNullable<Awaited<ReturnType<typeof deleteDepartment>>>;
export type AppointHodResult = NonNullable<Awaited<ReturnType<typeof appointHod>>>;
export type ListOfferedSpecialtiesResult = NonNullable<
  Awaited<ReturnType<typeof listOfferedSpecialties>>
>;
export type OfferSpecialtyResult = NonNullable<Awaited<ReturnType<typeof offerSpecialty>>>;
export type WithdrawSpecialtyResult = NonNullable<Awaited<ReturnType<typeof withdrawSpecialty>>>;
