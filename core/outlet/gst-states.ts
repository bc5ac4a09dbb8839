/** Codes 25 and 28 are retired. */
const STATE_NAMES: Record<string, string> = {
  '01': 'Jammu & Kashmir',
  '02': 'Himachal Pradesh',
  '03': 'Punjab',
  '04': 'Chandigarh',
  '05': 'Uttarakhand',
  '06': 'Haryana',
  '07': 'Delhi',
  '08': 'Rajasthan',
  '09': 'Uttar Pradesh',
  '10': 'Bihar',
  '11': 'Sikkim',
  '12': 'Arunachal Pradesh',
  '13': 'Nagaland',
  '14': 'Manipur',
  '15': 'Mizoram',
  '16': 'Tripura',
  '17': 'Meghalaya',
  '18': 'Assam',
  '19': 'West Bengal',
  '20': 'Jharkhand',
  '21': 'Odisha',
  '22': 'Chhattisgarh',
  '23': 'Madhya Pradesh',
  '24': 'Gujarat',
  '26': 'Dadra & Nagar Haveli & Daman & Diu',
  '27': 'Maharashtra',
  '29': 'Karnataka',
  '30': 'Goa',
  '31': 'Lakshadweep',
  '32': 'Kerala',
  '33': 'Tamil Nadu',
  '34': 'Puducherry',
  '35': 'Andaman & Nicobar Islands',
  '36': 'Telangana',
  '37': 'Andhra Pradesh',
  '38': 'Ladakh',
};

// Union territories without a legislature levy UTGST in place of SGST.
const UTGST_STATE_CODES = ['04', '26', '31', '35', '38'];

export const STATE_CODES = Object.keys(STATE_NAMES).sort();

export function getStateName(stateCode: string): string {
  const name = STATE_NAMES[stateCode];
  if (!name) throw new RangeError(`stateCode must be a GST state code, got ${stateCode}`);
  return name;
}

export function getStateTaxLabel(stateCode: string): 'SGST' | 'UTGST' {
  return UTGST_STATE_CODES.includes(stateCode) ? 'UTGST' : 'SGST';
}
