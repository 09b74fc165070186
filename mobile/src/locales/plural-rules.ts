// Hermes has no Intl.PluralRules, which Lingui needs. FormatJS's polyfill is fifteen times the size.
import 'intl-pluralrules';
