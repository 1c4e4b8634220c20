import { getLocalDate, type LocalDate } from "@utebook/domain/localDate";
import { useLocalSearchParams } from "expo-router";
import { z } from "zod";

import { useServices } from "../device/ServicesContext";

const dateSchema = z.iso.date();

/** Returns the route's `date`. A link can hold any text, so an invalid one means today. */
export function useDateParameter(): LocalDate {
  const { clock } = useServices();
  const { date } = useLocalSearchParams();
  return dateSchema.safeParse(date).data ?? getLocalDate(new Date(clock.getCurrentTime()));
}
