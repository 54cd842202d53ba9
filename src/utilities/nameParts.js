const HONORIFIC = /^(mr|mrs|ms|dr|smt|shri|श्री|श्रीमती|डॉ)[.\s]+(?=\S)/i;

/** The words of a person's name, without a leading "Dr" or "Smt.". */
export const nameParts = name => name.replace(HONORIFIC, '').split(/\s+/);
