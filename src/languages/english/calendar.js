export const peeChart = {
  spokenSummary_zero: 'Pees a day, {{firstDate}} to {{lastDate}}: no logs',
  spokenSummary_one:
    'Pees a day, {{firstDate}} to {{lastDate}}: {{highestCount}} on the only logged day',
  spokenSummary_other:
    'Pees a day, {{firstDate}} to {{lastDate}}: lowest {{lowestCount}}, highest {{highestCount}}, over {{count}} logged days',
};
