/** What the stand-in folder holds at first, by path. */
export const NOTES = {
  'This week.md': `# This week

- [x] Renew the library card
- [ ] Book the bike service
- [ ] Send the meter reading
- [ ] Back up the laptop
`,
  'Houseplants.md': `# Houseplants

| Plant | Light | Water |
| --- | --- | --- |
| Monstera | Bright, indirect | Weekly |
| Snake plant | Any | Every three weeks |
| Basil | Full sun | When the soil is dry |
`,
  'Journal/January.md': `# January

Started keeping notes as plain files again. They open anywhere, and they will in ten years.
`,
};
