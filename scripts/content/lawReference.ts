/** A citation in content/groups/: "CdS 141" or "Reg 85". */
export const CITATION_PATTERN = /^(CdS|Reg) \d+(-[a-z]+)?$/;

const ACT_NAMES = { CdS: 'Codice della strada', Reg: 'Regolamento' };

/** Returns the text that the learner reads, such as "Codice della strada, artt. 141, 142 · Regolamento, art. 85". */
export function formatLawReference(citations: string[]): string | null {
  const references = Object.entries(ACT_NAMES).flatMap(([prefix, actName]) => {
    const articles = citations
      .filter((citation) => citation.startsWith(prefix))
      .map((citation) => citation.slice(prefix.length + 1));
    return articles.length === 0
      ? []
      : `${actName}, ${articles.length === 1 ? 'art.' : 'artt.'} ${articles.join(', ')}`;
  });
  return references.length === 0 ? null : references.join(' · ');
}
