export const CUSTOMER_COLUMNS = ['name', 'phone', 'balance', 'notes'] as const;
export type CustomerColumn = (typeof CUSTOMER_COLUMNS)[number];

/** The headings of the sample file. They are English in every language. */
export const STANDARD_HEADINGS: Record<CustomerColumn, string> = {
  name: 'Name',
  phone: 'Phone',
  balance: 'Opening balance',
  notes: 'Notes',
};

// Matched against the result of `normalizeHeading`.
const HEADING_PATTERNS: Record<CustomerColumn, RegExp> = {
  name: /^(?:(?:full)?name|(?:customer|party|grower|farmer)(?:name)?|പേര്|കസ്റ്റമർ|பெயர்|கஸ்டமர்)$/,
  phone:
    /^(?:(?:phone|mobile|mob|telephone|contact)(?:no|number)?|(?:ഫോൺ|മൊബൈൽ)(?:നമ്പർ)?|போன்(?:எண்)?|தொலைபேசி|கைபேசி)$/,
  balance:
    /^(?:(?:opening|closing)?balance|(?:balance|amount)?dues?|amount|outstanding|(?:മുൻ)?ബാക്കി|കുടിശ്ശിക|பாக்கி|(?:முன்)?நிலுவை)$/,
  notes: /^(?:notes?|remarks?|കുറിപ്പ്|குறிப்பு)$/,
};

const BRACKETED_UNIT = /\([^()]*\)|\[[^[\]]*\]/g;
const SEPARATORS = /[\s_.:*#₹"-]/g;

/** Reduces "Opening Balance (₹)" to "openingbalance". */
function normalizeHeading(heading: string): string {
  return heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(BRACKETED_UNIT, '')
    .replace(SEPARATORS, '');
}

export function identifyColumn(heading: string): CustomerColumn | null {
  const normalizedHeading = normalizeHeading(heading);
  return (
    CUSTOMER_COLUMNS.find(column =>
      HEADING_PATTERNS[column].test(normalizedHeading),
    ) ?? null
  );
}
