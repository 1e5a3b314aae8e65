export const exportPdf = {
  title: 'Export PDF',
  archivedCat: '{{name}} (archived)',
  range: 'Dates',
  presets: {7: '7 days', 30: '30 days', 90: '90 days', 365: '1 year'},
  firstDay: 'From',
  lastDay: 'To',
  preview: 'Preview',
  moreEntries:
    'These are the latest {{shownCount}}. The PDF lists all {{count}}.',
  share: 'Share PDF',
  building: 'Preparing the PDF…',
  rangeErrors: {
    reversed: 'The “From” date is after the “To” date. Change one of them.',
    future: 'The “To” date is in the future. Pick today or an earlier date.',
  },
  failed:
    'The PDF could not be saved or shared. If your phone is full, free some space and try again.',
  emptyTitle: 'Nothing logged on these dates',
  emptyMessage: 'Choose other dates to make a report for {{name}}.',
  lockedTitle: 'A report for your vet',
  lockedMessage:
    'Symptoms with their dates, pees a day, weight and every entry, in one PDF. It needs a subscription.',
  incompleteTitle: 'This report may be missing entries',
  unprintableTitle: 'Some characters cannot be printed',
  unprintableMessage:
    'The PDF shows a question mark in place of characters such as {{examples}}',
};

export const report = {
  title: '{{name}} · Litter box report',
  fileName: 'Pawtally-{{name}}-{{firstDate}}-to-{{lastDate}}.pdf',
  age_zero: 'Cat, under 1 year old (born {{birthYear}})',
  age_one: 'Cat, about 1 year old (born {{birthYear}})',
  age_other: 'Cat, about {{count}} years old (born {{birthYear}})',
  ageUnknown: 'Cat, age not recorded',
  range_one: '{{dates}} (1 day)',
  range_other: '{{dates}} ({{count}} days)',
  incomplete:
    'A month or more of logs could not be read on this phone. Counts, first dates and gaps may be wrong.',
  unprintable:
    '� stands for a character that this report cannot print. The app shows the original.',
  source: 'Logged at home by the owner. Made with Pawtally on {{date}}.',
  pageNumber: 'Page {{pageNumber}} of {{pageCount}}',
  continued: '{{title}}, continued',
  none: 'None logged',
  noneInRange: 'None logged in this range.',
  columns: {
    name: 'Sign',
    sources: 'Logged with',
    count: 'Count',
    firstDate: 'First',
    lastDate: 'Last',
    earlier: 'Before this range',
    raisedDate: 'Raised',
    finding: 'Finding',
    date: 'Date',
    time: 'Time',
    kind: 'Kind',
    volume: 'Volume',
    color: 'Color',
    conditions: 'Conditions',
    note: 'Note',
  },

  symptoms: {
    title: 'Symptoms and unusual colors',
    sources: {pee: 'pee', poop: 'poop', attempt: 'try', vomit: 'vomit'},
    occurrences_one: 'Once, {{dates}}',
    occurrences_other: '{{count}} times, {{dates}}',
  },
  alerts: {
    title: 'Alerts',
    listTitle: 'All alerts',
    none: 'None recorded in this range. Pawtally records alerts only while a subscription is active.',
    explanation:
      'Pawtally raises these by fixed rules from what was logged. They are not diagnoses.',
    more: 'All {{count}} alerts in this range are listed from page 2.',
  },
  pees: {
    title: 'Pees a day',
    todayTitle: 'Pees so far',
    previous: '{{count}} days before: {{mean}}',
    noPrevious: '{{count}} days before: no logs',
    previousLine_one:
      'Dashed line: the {{dayCount}} days before (1 day logged).',
    previousLine_other:
      'Dashed line: average of the {{dayCount}} days before ({{count}} days logged).',
    periodBars: 'Each bar averages the logged days of a {{count}}-day period.',
    unloggedMarks: 'Dots: no visit logged.',
    unfinishedDay: '{{date}} was not over, so it is in no average.',
  },
  poops: {title: 'Poops in total', last: 'Last on {{date}}'},
  weight: {
    measured: 'On {{date}}',
    lastEarlier:
      '$t(report.noneInRange)\nThe last before it was {{weight}} on {{date}}.',
    latest: '{{weight}} on {{date}}.',
    up: 'Up {{change}} ({{percent}}%) from {{weight}} on {{date}}.',
    down: 'Down {{change}} ({{percent}}%) from {{weight}} on {{date}}.',
    unchanged: 'The same as on {{date}}.',
  },
  coverage: {
    title: 'Days logged',
    value: '{{loggedDayCount}} of {{dayCount}}',
    gapCount_zero: 'No gaps',
    gapCount_one: '1 gap',
    gapCount_other: '{{count}} gaps',
    gapsTitle: 'Gaps in the log',
    noGaps: 'Every day has at least one visit logged.',
    moreGaps_one: 'And 1 more gap, no longer than these.',
    moreGaps_other: 'And {{count}} more gaps, none longer than these.',
    explanation: 'Days without logs count as unknown, not as zero.',
  },
  entries: {
    title: 'Entries ({{count}})',
    legend:
      '“Both” is a pee and a poop in one visit. Shaded rows in bold have a symptom or an unusual color. Times are local.',
  },
  unknownCat: {
    summary_one:
      '1 entry could be from any cat in the home. It is listed apart and enters no count.',
    summary_other:
      '{{count}} entries could be from any cat in the home. They are listed apart and enter no count.',
    signs: 'Signs: {{signs}}.',
  },
};
