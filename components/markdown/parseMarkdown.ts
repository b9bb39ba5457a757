import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';

interface SpanStyle {
  isBold?: boolean;
  isItalic?: boolean;
  isStruck?: boolean;
}

export interface Span extends SpanStyle {
  text: string;
}

export interface Block {
  isHeading: boolean;
  /** The number of lists and quotes that enclose the block. */
  depth: number;
  /** The bullet or number, on the first block of a list item. */
  marker: string | null;
  spans: Span[];
}

/** The unit of search: a top-level block, a table row, or a list item with everything inside it. */
export interface Passage {
  kind: 'heading' | 'paragraph' | 'item';
  blocks: Block[];
}

// Statutes number their own items, as in "(12)", "(A)" and "(iv)", and quote the terms they define.
const ITEM_NUMBER_PATTERN = /^\((\d{1,3}|[a-z]|[ivx]{2,4})\)(?=\s|$)/i;
const DEFINED_TERM_PATTERN = /^[“"][^”"]{1,60}[”"](?= (means|includes?|has the meaning)\b)/;

// Without extensions, the lexer produces only marked's own tokens.
function narrowTokens(tokens: Token[]): MarkedToken[] {
  return tokens as MarkedToken[];
}

function convertInlineTokens(tokens: Token[], style: SpanStyle = {}): Span[] {
  return narrowTokens(tokens).flatMap((token): Span[] => {
    switch (token.type) {
      case 'strong':
        return convertInlineTokens(token.tokens, { ...style, isBold: true });
      case 'em':
        return convertInlineTokens(token.tokens, { ...style, isItalic: true });
      case 'del':
        return convertInlineTokens(token.tokens, { ...style, isStruck: true });
      case 'link': {
        // The address is printed, because a link cannot be followed offline.
        const address = token.autolink ? [] : [{ ...style, text: ` (${token.href})` }];
        return [...convertInlineTokens(token.tokens, style), ...address];
      }
      case 'br':
        return [{ text: '\n' }];
      case 'text':
      case 'escape':
      case 'codespan':
      case 'image':
        return [{ ...style, text: token.text.replace(/\n/g, ' ') }];
      default:
        return [{ ...style, text: token.raw }];
    }
  });
}

function emphasizeDefinedTerm(spans: Span[]): Span[] {
  const [first, ...rest] = spans;
  const term = first?.text.match(DEFINED_TERM_PATTERN)?.[0];
  if (first === undefined || term === undefined) return spans;
  return [{ text: term, isBold: true }, { ...first, text: first.text.slice(term.length) }, ...rest];
}

function createBlock(spans: Span[], depth: number, marker: string | null = null): Block {
  return { isHeading: false, depth, marker, spans: emphasizeDefinedTerm(spans) };
}

/** Gives `block` a bullet, unless its text begins with a number that can serve instead. */
function addBullet(block: Block): Block {
  const [first, ...rest] = block.spans;
  const itemNumber = first?.text.match(ITEM_NUMBER_PATTERN)?.[0];
  if (first === undefined || itemNumber === undefined) return { ...block, marker: '•' };
  const text = first.text.slice(itemNumber.length).trimStart();
  return createBlock(text === '' ? rest : [{ ...first, text }, ...rest], block.depth, itemNumber);
}

/** Returns the blocks of each item. */
function convertList(list: Tokens.List, depth: number): Block[][] {
  return list.items.map((item, index) => {
    const blocks = convertBlockTokens(item.tokens, depth + 1);
    // An item that is empty, or begins with a nested list, has no text of its own to mark.
    const ownBlock = blocks[0]?.depth === depth + 1 ? blocks.shift() : undefined;
    const first = ownBlock ?? createBlock([], depth + 1);
    const number = `${Number(list.start) + index}.`;
    return [list.ordered ? { ...first, marker: number } : addBullet(first), ...blocks];
  });
}

/** Columns do not fit a phone, so each row becomes a block of "Header: cell" lines. */
function convertTable({ header, rows }: Tokens.Table, depth: number): Block[] {
  return rows.map((cells) => {
    const spans = cells.flatMap((cell, index) => [
      { text: `${index > 0 ? '\n' : ''}${header[index]?.text}: `, isBold: true },
      ...convertInlineTokens(cell.tokens),
    ]);
    return createBlock(spans, depth);
  });
}

function convertBlockTokens(tokens: Token[], depth: number): Block[] {
  return narrowTokens(tokens).flatMap((token): Block[] => {
    switch (token.type) {
      case 'space':
      case 'hr':
      case 'def':
        return [];
      case 'heading':
        return [{ ...createBlock(convertInlineTokens(token.tokens), depth), isHeading: true }];
      case 'paragraph':
      case 'text':
        return [createBlock(convertInlineTokens(token.tokens ?? [token]), depth)];
      case 'list':
        return convertList(token, depth).flat();
      case 'table':
        return convertTable(token, depth);
      case 'blockquote':
        return convertBlockTokens(token.tokens, depth + 1);
      case 'code':
        return [createBlock([{ text: token.text }], depth + 1)];
      default:
        return [createBlock([{ text: token.raw.trim() }], depth)];
    }
  });
}

/** Flattens Markdown into passages of styled text. HTML is kept as text. */
export function parseMarkdown(source: string): Passage[] {
  return narrowTokens(Lexer.lex(source)).flatMap((token): Passage[] => {
    if (token.type === 'list') {
      return convertList(token, 0).map((blocks) => ({ kind: 'item', blocks }));
    }
    const blocks = convertBlockTokens([token], 0);
    if (token.type === 'table') return blocks.map((row) => ({ kind: 'item', blocks: [row] }));
    if (blocks.length === 0) return [];
    return [{ kind: token.type === 'heading' ? 'heading' : 'paragraph', blocks }];
  });
}

/** The bold text that opens `passage`, such as a defined term. Empty if there is none. */
export function getLeadText(passage: Passage): string {
  const firstSpan = passage.blocks[0]?.spans[0];
  return firstSpan?.isBold ? firstSpan.text : '';
}
