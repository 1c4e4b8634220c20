/** An invented plumbing business for sample mode and the development seed. */
export const SAMPLE_BUSINESS_NAME = "Hobsons Bay Plumbing";

interface SampleWorker {
  displayName: string;
  payRateCents: number;
}

interface SampleJob {
  number: string;
  customerName: string;
  siteAddress: string;
  siteSuburb: string;
  customerPhone: string;
  description: string;
  shiftNotes: string[];
}

/** The worker whose phone sample mode shows. */
export const SAMPLE_WORKER: SampleWorker = { displayName: "Sam Carter", payRateCents: 4250 };

export const SAMPLE_WORKERS: SampleWorker[] = [
  SAMPLE_WORKER,
  { displayName: "Jo Tran", payRateCents: 4600 },
  { displayName: "Mia Novak", payRateCents: 5400 },
  { displayName: "Lee Okafor", payRateCents: 2690 },
];

// The phone numbers are from the ranges that the ACMA reserves for fiction.
export const SAMPLE_JOBS: SampleJob[] = [
  {
    number: "J-1042",
    customerName: "Harbour View Cafe",
    siteAddress: "18 Nelson Place",
    siteSuburb: "Williamstown",
    customerPhone: "0491 570 156",
    description: "Replace tempering valve and kitchen isolation valves",
    shiftNotes: [
      "Isolated the kitchen and fitted new valves.",
      "Set the tempering valve to 50 °C.",
    ],
  },
  {
    number: "J-1039",
    customerName: "Kingsville Body Corporate",
    siteAddress: "42 Chirnside Street",
    siteSuburb: "Kingsville",
    customerPhone: "(03) 5550 0142",
    description: "Clear and reline the main sewer drain",
    shiftNotes: ["Cleared main drain, camera inspection.", "Cut out tree roots at the boundary."],
  },
  {
    number: "J-1036",
    customerName: "Seddon Early Learning",
    siteAddress: "7 Gamon Street",
    siteSuburb: "Seddon",
    customerPhone: "(03) 5550 0187",
    description: "Refit the children’s bathroom",
    shiftNotes: ["Replaced two basin mixers.", "Fitted junior pans and cisterns."],
  },
  {
    number: "J-1040",
    customerName: "Newport Vet Clinic",
    siteAddress: "305 Melbourne Road",
    siteSuburb: "Newport",
    customerPhone: "(03) 5550 0119",
    description: "Install a dog wash bay with a hair trap",
    shiftNotes: ["Roughed in hot and cold to the wash bay."],
  },
  {
    number: "J-1041",
    customerName: "Spotswood Joinery",
    siteAddress: "Unit 3, 60 Hall Street",
    siteSuburb: "Spotswood",
    customerPhone: "0491 570 157",
    description: "Replace the box gutter and two downpipes",
    shiftNotes: ["Removed the old box gutter."],
  },
  {
    number: "J-1043",
    customerName: "Yarraville Bakehouse",
    siteAddress: "24 Anderson Street",
    siteSuburb: "Yarraville",
    customerPhone: "0491 570 158",
    description: "Run a gas line to the new deck oven",
    shiftNotes: ["Pressure tested the new gas line."],
  },
  {
    number: "J-1044",
    customerName: "Northcote Dental",
    siteAddress: "512 High Street",
    siteSuburb: "Northcote",
    customerPhone: "(03) 5550 0163",
    description: "Annual backflow test",
    shiftNotes: [],
  },
  {
    number: "J-1045",
    customerName: "Altona Bowls Club",
    siteAddress: "9 Civic Parade",
    siteSuburb: "Altona",
    customerPhone: "0491 570 159",
    description: "Replace the 250 L hot water unit",
    shiftNotes: [],
  },
];
