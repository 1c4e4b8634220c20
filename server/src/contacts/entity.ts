import type { ContactFields } from "@utebook/domain/contactRules";

import type { EntityDefinition } from "../sync/entityDefinition";
import { type CardContact, cardContactSchema, contactInputSchema } from "./schemas";
import { CONTACT_ENTITY_KEY, findContact, saveContact } from "./service";

export const cardContactEntity: EntityDefinition<CardContact, ContactFields> = {
  ...CONTACT_ENTITY_KEY,
  recordSchema: cardContactSchema,
  findRecord: ({ database }, contactId) => findContact(database, contactId),
  writer: {
    payloadSchema: contactInputSchema,
    getLockMessage: () => null,
    saveRecord({ database, getCurrentTime }, { entityId, workerId }, fields) {
      const addedAt = findContact(database, entityId)?.addedAt ?? getCurrentTime();
      saveContact(database, { ...fields, id: entityId, addedByWorkerId: workerId, addedAt });
    },
  },
};
