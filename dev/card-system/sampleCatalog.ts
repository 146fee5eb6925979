import type { OperatorConfig, PassProduct } from '../../domain/schemas/config';

export interface Catalog {
  config: OperatorConfig;
  products: PassProduct[];
}

const ADULT_PROFILES: PassProduct['allowedProfiles'] = [
  'general',
  'youth',
  'senior',
  'large_family',
];

/** No product lists the profile `other`, so that the empty pass list can be seen. */
export const SAMPLE_CATALOG: Catalog = {
  config: {
    cardNumberLength: 12,
    checkDigit: 'luhn',
    cardLinkPrefix: 'https://transit.example/card/',
    minTopUpCents: 500,
    maxTopUpCents: 10_000,
    maxBalanceCents: 15_000,
    timeZone: 'Europe/Madrid',
    approvedPhoneModels: ['dev-phone'],
    photoReadableModels: ['standard', 'personalised'],
    fareCentsByProfile: {
      general: 140,
      youth: 90,
      senior: 50,
      child: 40,
      large_family: 100,
      other: 140,
    },
    contact: {
      name: 'Regional Transit',
      phone: '+34 900 000 000',
      email: 'help@transit.example',
    },
  },
  products: [
    {
      id: 'monthly-general',
      name: 'Monthly pass',
      durationDays: 30,
      priceCents: 4000,
      allowedProfiles: ADULT_PROFILES,
    },
    {
      id: 'weekly-general',
      name: 'Weekly pass',
      durationDays: 7,
      priceCents: 1400,
      allowedProfiles: ADULT_PROFILES,
    },
    {
      id: 'monthly-youth',
      name: 'Youth monthly pass',
      durationDays: 30,
      priceCents: 2000,
      allowedProfiles: ['youth'],
    },
    {
      id: 'monthly-senior',
      name: 'Senior monthly pass',
      durationDays: 30,
      priceCents: 1000,
      allowedProfiles: ['senior'],
    },
    {
      id: 'monthly-child',
      name: 'Child monthly pass',
      durationDays: 30,
      priceCents: 800,
      allowedProfiles: ['child'],
    },
    {
      id: 'monthly-large-family',
      name: 'Large family monthly pass',
      durationDays: 30,
      priceCents: 2400,
      allowedProfiles: ['large_family'],
    },
    {
      id: 'annual-child-free',
      name: 'Child annual school pass',
      durationDays: 365,
      priceCents: 0,
      allowedProfiles: ['child'],
    },
  ],
};
