import * as v from 'valibot';

import { RecordId } from '../formats/ids';
import { defineRefusal } from '../http/refusal';

/** A relative sees bills, reports outages and gets alerts, and changes nothing in the contract. */
export const Role = v.picklist(['holder', 'relative']);
export type Role = v.InferOutput<typeof Role>;

export const UnitParams = v.object({ id: RecordId });

export const holderOnly = defineRefusal('holder_only', 403, "Only the unit's holder may do this");

export const linkNotConfirmed = defineRefusal(
  'link_not_confirmed',
  403,
  "The link must first be confirmed through the holder's contact on file",
);
