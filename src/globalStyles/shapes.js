export const spacing = { tiny: 4, small: 8, medium: 12, large: 16, huge: 24 };

export const radii = { badge: 4, control: 8, card: 12, sheet: 20, chip: 24 };

/** The least width and height of anything that can be tapped. */
export const TARGET = 48;

/** A column of content stops growing here on a tablet. */
export const readableColumn = { width: '100%', maxWidth: 720, alignSelf: 'center' };

export const shadows = {
  card: { boxShadow: '0 1px 2px rgba(37, 43, 51, 0.06)' },
  raised: { boxShadow: '0 3px 8px rgba(37, 43, 51, 0.25)' },
};

/** Kushal's signature corners. */
export const leafCorners = height => ({
  borderRadius: radii.badge,
  borderTopLeftRadius: height * 0.375,
  borderBottomRightRadius: height * 0.375,
});
