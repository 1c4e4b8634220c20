import { NavLink, Paper, ScrollArea, Stack, Text, TextInput } from "@mantine/core";
import { ArrowBendLeftUpIcon, FolderIcon, HardDriveIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import { useDirectoryListing } from "./useDirectoryListing";

interface DirectoryPickerProps {
  description: string;
  value: string;
  error: ReactNode;
  onChange: (directory: string) => void;
}

/** Browses the server's file system, because a browser's own picker does not reveal a path. */
export function DirectoryPicker({
  description,
  value,
  error,
  onChange,
}: DirectoryPickerProps): ReactNode {
  const { data: listing, error: listingError } = useDirectoryListing(value);
  const DirectoryIcon = value === "" ? HardDriveIcon : FolderIcon;
  const emptyText = listing ? "No folders inside this one." : "Loading…";
  return (
    <Stack gap={8}>
      <TextInput
        label="Folder"
        description={description}
        placeholder="Pick one below, or type its path"
        spellCheck={false}
        data-autofocus
        value={value}
        error={error}
        onChange={(event) => onChange(event.currentTarget.value)}
      />
      <Paper role="group" aria-label="Drives and folders" withBorder p={4}>
        <ScrollArea h="11.5rem" type="auto" scrollbars="y">
          {value !== "" && (
            <NavLink
              component="button"
              type="button"
              label="Up one level"
              leftSection={<ArrowBendLeftUpIcon />}
              onClick={() => onChange(listing?.parentDirectory ?? "")}
            />
          )}
          {listing?.subdirectories.map(({ name, directory }) => (
            <NavLink
              key={directory}
              component="button"
              type="button"
              label={name}
              leftSection={<DirectoryIcon />}
              onClick={() => onChange(directory)}
            />
          ))}
          {!listing?.subdirectories.length && (
            <Text size="sm" c="dimmed" p="sm">
              {listingError?.message ?? emptyText}
            </Text>
          )}
        </ScrollArea>
      </Paper>
    </Stack>
  );
}
