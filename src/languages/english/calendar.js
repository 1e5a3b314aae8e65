export const peeChart = {
  spokenSummary_zero: 'Pees a day, {{firstDate}} to {{lastDate}}: no logs',
  spokenSummary_one:
    'Pees a day, {{firstDate}} to {{lastDate}}: {{highestCount}} on the only logged day',
  spokenSummary_other:
    'Pees a day, {{firstDate}} to {{lastDate}}: lowest {{lowestCount}}, highest {{highestCount}}, over {{count}} logged days',
};

export const calendar = {
  range: '{{firstDate}} – {{lastDate}}',
  earlier: 'Earlier days',
  later: 'Later days',
  backToToday: 'Back to today',
  loading: 'Loading older entries…',
  weekdayInitials: ['S', 'M', 'T', 'W', 'T', 'F', 'S'],
  shades: {green: 'Usual', amber: 'Watch', red: 'Concern', blank: 'No logs'},
  spokenDays: {
    green: '{{date}}, usual, {{pees}}',
    unfinishedGreen: '{{date}}, {{pees}} so far',
    amber: '{{date}}, watch, {{pees}}',
    red: '{{date}}, concern, {{pees}}',
    blank: '{{date}}, no logs',
  },
  peesTitle: 'Pees a day',
  usualPees: 'Usual: {{usual}}',
  unloggedDays_one: 'The dot is a day without logs.',
  unloggedDays_other: 'Dots are the {{count}} days without logs.',
  noVisits: 'No visits were logged on these days. Tap a day to add one.',
  history: 'History',
  historyDetail: 'Every entry, and when a symptom started',
};

export const weightTrend = {
  title: 'Weight {{weight}}',
  up: 'Up {{change}} since {{date}}',
  down: 'Down {{change}} since {{date}}',
  unchanged: 'Same as on {{date}}',
  lastWeighed: 'Weighed on {{date}}',
  empty:
    'None logged from {{firstDate}} to {{lastDate}}. Tap a day to add one.',
};

export const dayDetail = {
  addEntry: 'Add an entry',
  logVisit: 'Log a visit for this day',
  titles: {
    green: 'Why this day is green',
    amber: 'Why this day is amber',
    red: 'Why this day is red',
    blank: 'Why this day is blank',
  },
  symptoms: {
    blood: 'Blood',
    attempt: '“Tried, nothing came out”',
    red: 'A red color',
    black: 'A black color',
    vomit: 'Vomit',
    diarrhea: 'Diarrhea',
    constipation: 'Constipation',
  },
  reasons: {
    symptom_one: '{{symptom}} was logged at {{time}}.',
    symptom_other: '{{symptom}} was logged {{count}} times, first at {{time}}.',
    noPee: 'This day has entries, but no pee.',
    peeCount: '{{pees}} logged.',
    peeCountAgainstUsual:
      '{{pees}} logged, against {{name}}’s usual {{usual}}.',
    anomaly: 'Alert: {{title}}.',
    anomalyWithFinding: 'Alert: {{title}}. {{finding}}',
    finishedGreen: 'Green reflects only what was logged.',
    unfinishedGreen:
      'Too few pees do not change the color until the day is over.',
    noVisits: 'No visits were logged for {{name}}.',
  },
  unknownCatNote: 'These count for no cat until you assign them.',
  hiddenTitle: 'This day is hidden',
};

export const history = {
  title: '{{name}}’s history',
  pdf: 'PDF',
  filter: 'Filter by symptom',
  all: 'All',
  onset: {
    first: '{{symptom}}: first logged on {{date}}',
    recurring: '{{symptom}}: started again on {{date}}',
    uncertain: '{{symptom}}: may have started before {{date}}',
  },
  occurrences_one: 'once, on {{firstDate}}',
  occurrences_other: '{{count}} times from {{firstDate}} to {{lastDate}}',
  sameDayOccurrences: '{{count}} times on {{firstDate}}',
  latestEpisode: 'Logged {{occurrences}}.',
  recent_zero: 'Not logged in the last {{dayCount}} days.',
  recent_one: 'Once in the last {{dayCount}} days.',
  recent_other: '{{count}} times in the last {{dayCount}} days.',
  earlier: 'Before that: {{occurrences}}.',
  hiddenTitle: 'Older entries are hidden',
  hiddenMessage:
    'The free plan shows the last {{dayCount}} days. A symptom may have started earlier than it seems here.',
  emptyTitle: 'No entries to show',
  emptyMessage: 'Visits and weights that you log on Home appear here.',
  noMatchTitle: 'No matching entries',
  noMatchMessage: 'Choose another symptom, or “All” to see every entry.',
};
