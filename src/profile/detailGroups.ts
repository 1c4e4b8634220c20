import { formatBsb, formatMaskedNumber } from "@utebook/domain/bankAccount";
import {
  describeBankAccount,
  describeContactDetails,
  describeSuperFund,
  DETAIL_GROUP_LABELS,
  formatPhoneNumber,
} from "@utebook/domain/personalDetails";
import { joinDetails } from "@utebook/domain/textFormats";
import { formatMaskedTfn } from "@utebook/domain/tfn";
import type { Href } from "expo-router";
import { BankIcon } from "phosphor-react-native/src/icons/Bank";
import { HouseIcon } from "phosphor-react-native/src/icons/House";
import { IdentificationBadgeIcon } from "phosphor-react-native/src/icons/IdentificationBadge";
import { PiggyBankIcon } from "phosphor-react-native/src/icons/PiggyBank";

import {
  type BankAccount,
  bankAccountEntity,
  type ContactDetails,
  contactDetailsEntity,
  type SuperFund,
  superFundEntity,
  type TaxDetails,
  taxDetailsEntity,
} from "../entities/profile";
import type { BaseRecord, EntityDefinition } from "../sync/entityDefinition";
import type { IconComponent } from "../ui/Icon";

export interface DetailGroup<TRecord extends BaseRecord = BaseRecord> {
  entity: EntityDefinition<TRecord>;
  title: string;
  icon: IconComponent;
  href: Href;
  /** Returns the short text for the Me tab. */
  summarizeValues(record: TRecord): string;
  /** Returns every value that the phone keeps. */
  describeValues(record: TRecord): string;
}

const contactDetailsGroup: DetailGroup<ContactDetails> = {
  entity: contactDetailsEntity,
  title: DETAIL_GROUP_LABELS.contactDetails,
  icon: HouseIcon,
  href: "/details/contact",
  summarizeValues: ({ phone, addressLine1, suburb, state }) =>
    joinDetails(formatPhoneNumber(phone), `${suburb || addressLine1} ${state}`.trim()),
  describeValues: describeContactDetails,
};

const bankAccountGroup: DetailGroup<BankAccount> = {
  entity: bankAccountEntity,
  title: DETAIL_GROUP_LABELS.bankAccount,
  icon: BankIcon,
  href: "/details/bank",
  summarizeValues: ({ bsb, lastDigits }) =>
    joinDetails(formatBsb(bsb), formatMaskedNumber(lastDigits)),
  describeValues: describeBankAccount,
};

const taxDetailsGroup: DetailGroup<TaxDetails> = {
  entity: taxDetailsEntity,
  title: DETAIL_GROUP_LABELS.taxDetails,
  icon: IdentificationBadgeIcon,
  href: "/details/tax",
  summarizeValues: ({ lastDigits }) => formatMaskedTfn(lastDigits),
  describeValues: ({ lastDigits }) => formatMaskedTfn(lastDigits),
};

const superFundGroup: DetailGroup<SuperFund> = {
  entity: superFundEntity,
  title: DETAIL_GROUP_LABELS.superFund,
  icon: PiggyBankIcon,
  href: "/details/super",
  summarizeValues: ({ superUsi, superMemberNo }) =>
    superMemberNo ? `Member ${formatMaskedNumber(superMemberNo.slice(-4))}` : superUsi,
  describeValues: describeSuperFund,
};

export const DETAIL_GROUPS: DetailGroup[] = [
  contactDetailsGroup,
  bankAccountGroup,
  taxDetailsGroup,
  superFundGroup,
];
