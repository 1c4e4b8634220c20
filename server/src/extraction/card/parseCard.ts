import { MAX_NAME_LENGTH } from "@utebook/domain/limits";

import { isInternetAddress, isPostalAddress, LEGAL_FORM_PATTERN } from "../businessText";
import { listDomainNames } from "../domainNames";
import { type LocatedCell, locateCells } from "../locateCells";
import { getRowText, type TextRow } from "../textRows";
import type { CardFields } from "./cardFields";
import { findCompany } from "./findCompany";
import { findEmail } from "./findEmail";
import { listPhones } from "./listPhones";
import { findNameCell, formatPersonName } from "./personName";

const ROLE_PATTERN =
  /(?:manager|director|supervisor|estimator|representative|consultant|coordinator|technician|specialist|executive|administrator|electrician|\b(?:owner|operator|proprietor|founder|principal|partner|president|ceo|cfo|coo|head|lead|leader|officer|assistant|associate|advis[eo]r|agent|broker|rep|sales|accounts|admin|business development|buyer|foreman|architect|engineer|designer|planner|surveyor|certifier|inspector|accountant|bookkeeper|solicitor|analyst|contractor|apprentice|builder|plumber|(?:gas)?fitter|carpenter|joiner|(?:cabinet)?maker|painter|plasterer|tiler|roofer|glazier|bricklayer|concreter|landscaper|arborist|locksmith|mechanic|installer))\b/i;

function isRole(text: string): boolean {
  return (
    ROLE_PATTERN.test(text) &&
    !LEGAL_FORM_PATTERN.test(text) &&
    !/^(?:your|the|we|our)\b/i.test(text)
  );
}

/** Splits a cell such as "Priya Raman | Director" in two. */
function splitNameFromRole(cell: LocatedCell): LocatedCell[] {
  const [, name = "", role = ""] = /^(.+?)(?: ?[|,] ?| - )(.+)$/.exec(cell.text) ?? [];
  return isRole(role) && !isRole(name)
    ? [
        { ...cell, text: name },
        { ...cell, text: role },
      ]
    : [cell];
}

function removeTrailingPhone(cell: LocatedCell): LocatedCell {
  return {
    ...cell,
    text: cell.text.replace(
      /(?<=\p{L}{2} \p{L}{2,})(?: on| mob| m| ph| -)?[.:]? 0[\d ]{9,}$/iu,
      "",
    ),
  };
}

/** Whether the cell may be a name, a company or a role, rather than a contact detail. */
function isNameCandidate({ text }: LocatedCell): boolean {
  return (
    /\p{L}{2}/u.test(text) &&
    !/\d{3}/.test(text) &&
    text.length <= MAX_NAME_LENGTH &&
    !isPostalAddress(text) &&
    !isInternetAddress(text)
  );
}

export function parseCard(rows: readonly TextRow[]): CardFields {
  const lines = rows.map(getRowText);
  const email = findEmail(lines);
  const domainNames = [email ?? "", ...lines].flatMap(listDomainNames);
  const cells = locateCells(rows)
    .map(removeTrailingPhone)
    .flatMap(splitNameFromRole)
    .filter(isNameCandidate);
  const roleCells = cells.filter(({ text }) => isRole(text));
  const nameCell = findNameCell(cells, { email, domainNames, roleCells });

  // A role is usually on the row below the name.
  const getRoleDistance = ({ rowIndex }: LocatedCell): number =>
    Math.abs(rowIndex - (nameCell?.rowIndex ?? 0) - 0.5);
  const [roleCell] = roleCells
    .filter((cell) => nameCell && cell !== nameCell)
    .sort((a, b) => getRoleDistance(a) - getRoleDistance(b));
  return {
    name: nameCell ? formatPersonName(nameCell.text) : null,
    company: findCompany(
      cells.filter((cell) => cell !== nameCell && cell !== roleCell),
      domainNames,
    ),
    role: roleCell?.text ?? null,
    phones: listPhones(lines),
    email,
  };
}
