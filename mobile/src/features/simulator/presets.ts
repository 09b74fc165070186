import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Use } from '@minha-luz/core/rules/appliances';
import AirVent from 'lucide-react-native/icons/air-vent';
import Blender from 'lucide-react-native/icons/blender';
import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import Car from 'lucide-react-native/icons/car';
import Coffee from 'lucide-react-native/icons/coffee';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Droplets from 'lucide-react-native/icons/droplets';
import Fan from 'lucide-react-native/icons/fan';
import Gamepad from 'lucide-react-native/icons/gamepad-2';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Heater from 'lucide-react-native/icons/heater';
import Laptop from 'lucide-react-native/icons/laptop';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Microwave from 'lucide-react-native/icons/microwave';
import Monitor from 'lucide-react-native/icons/monitor';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Router from 'lucide-react-native/icons/router';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Shirt from 'lucide-react-native/icons/shirt';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Tv from 'lucide-react-native/icons/tv';
import Utensils from 'lucide-react-native/icons/utensils';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import Wind from 'lucide-react-native/icons/wind';

import type { Glyph } from '../../ui/icon';

export interface Preset extends Use {
  /** Kept with a saved appliance, so it never changes. */
  id: string;
  name: MessageDescriptor;
  icon: Glyph;
  /** Why the figures are not the ones on the appliance's label. */
  note?: MessageDescriptor;
}

const COMPRESSOR = msg`It is always plugged in, but these are the hours that its compressor runs.`;
const AVERAGE = msg`This is its average power, since it does not run at full power all the time.`;
const SHOWERS = msg`Three showers of ten minutes a day.`;

type Line = [
  id: string,
  name: MessageDescriptor,
  icon: Glyph,
  watts: number,
  hoursPerDay: number,
  daysPerMonth: number,
  note?: MessageDescriptor,
];

// Typical figures for a home of three, the most common appliances first.
const LINES: Line[] = [
  ['shower', msg`Electric shower`, ShowerHead, 5500, 0.5, 30, SHOWERS],
  ['fridge', msg`Frost-free fridge`, Refrigerator, 150, 10, 30, COMPRESSOR],
  ['lamps', msg`LED lamps (10)`, Lightbulb, 90, 5, 30],
  ['tv', msg`50-inch TV`, Tv, 100, 5, 30],
  ['washer', msg`Washing machine`, WashingMachine, 250, 1.5, 12, AVERAGE],
  ['inverter-air', msg`Inverter air conditioner`, AirVent, 550, 8, 20, AVERAGE],
  ['air', msg`Conventional air conditioner`, AirVent, 800, 8, 20, AVERAGE],
  ['fan', msg`Fan`, Fan, 80, 8, 30],
  ['air-fryer', msg`Air fryer`, CookingPot, 1500, 0.4, 20],
  ['microwave', msg`Microwave`, Microwave, 1200, 0.25, 30],
  ['iron', msg`Iron`, Shirt, 700, 1, 8, AVERAGE],
  ['router', msg`Wi-Fi router`, Router, 10, 24, 30],
  ['laptop', msg`Laptop`, Laptop, 45, 8, 22],
  ['desktop', msg`Desktop computer`, Monitor, 200, 4, 30],
  ['console', msg`Video game console`, Gamepad, 180, 2, 20],
  ['charger', msg`Phone charger`, Smartphone, 10, 2, 30],
  ['small-fridge', msg`One-door fridge`, Refrigerator, 90, 10, 30, COMPRESSOR],
  ['freezer', msg`Freezer`, Snowflake, 150, 11, 30, COMPRESSOR],
  ['purifier', msg`Chilled water purifier`, GlassWater, 90, 4, 30, COMPRESSOR],
  ['oven', msg`Electric oven`, Microwave, 1100, 1, 8, AVERAGE],
  ['cooktop', msg`Induction cooktop`, CookingPot, 1800, 1, 30, AVERAGE],
  ['dishwasher', msg`Dishwasher`, Utensils, 700, 1.5, 25, AVERAGE],
  ['coffee', msg`Coffee maker`, Coffee, 700, 0.25, 30],
  ['sandwich', msg`Sandwich maker`, Sandwich, 750, 0.15, 20],
  ['blender', msg`Blender`, Blender, 600, 0.1, 15],
  ['tap', msg`Electric tap`, Droplets, 4500, 0.25, 30],
  ['heater', msg`Space heater`, Heater, 1500, 4, 15],
  ['hair-dryer', msg`Hair dryer`, Wind, 1900, 0.2, 15],
  ['dryer', msg`Clothes dryer`, WashingMachine, 1800, 1.5, 8],
  ['vacuum', msg`Vacuum cleaner`, BrushCleaning, 1200, 0.5, 8],
  ['pool', msg`Pool pump`, WavesLadder, 500, 4, 30],
  ['car', msg`Electric car charger`, Car, 7000, 3, 8],
];

export const PRESETS: Preset[] = LINES.map(
  ([id, name, icon, watts, hoursPerDay, daysPerMonth, note]) => ({
    id,
    name,
    icon,
    watts,
    hoursPerDay,
    daysPerMonth,
    note,
  }),
);

export function presetOf(id: string | undefined): Preset | undefined {
  return PRESETS.find((preset) => preset.id === id);
}
