export const MODE_ICONS = { in_person: 'hospital', video: 'video', audio: 'call', lab: 'lab' };
