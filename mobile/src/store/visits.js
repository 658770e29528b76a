import { create } from 'zustand';

/** The signed-in user's marks, by place id. */
export const useOwnVisits = create(() => ({ marks: {} }));
