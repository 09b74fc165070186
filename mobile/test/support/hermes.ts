// Node has these and Hermes does not, so they are removed before the app starts.

for (const name of ['PluralRules', 'Locale', 'RelativeTimeFormat', 'ListFormat']) delete Intl[name];
for (const name of ['toSorted', 'toSpliced']) delete Array.prototype[name];
delete Intl.NumberFormat.prototype.formatToParts;
delete Object.groupBy;
delete Map.groupBy;
