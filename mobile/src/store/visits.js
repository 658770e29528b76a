import { create } from 'zustand';

export const NOTHING_OF_OWN = { isLoaded: false, marks: {}, reports: {}, unsentCount: 0 };

/** The signed-in user's marks and visit reports by venue id, with unsent changes applied. offline/ownVisits.js fills it. */
export const useOwnVisits = create(() => NOTHING_OF_OWN);
