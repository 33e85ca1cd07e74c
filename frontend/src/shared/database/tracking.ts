import { OperationNodeTransformer, type KyselyPlugin, type RootOperationNode, type TableNode } from 'kysely';

class TableCollector extends OperationNodeTransformer {
  constructor(private readonly tables: Set<string>) {
    super();
  }

  protected override transformTable(node: TableNode): TableNode {
    this.tables.add(node.table.identifier.name);
    return node;
  }
}

/** Notes the tables that queries name. Raw SQL must name a table with `sql.table` to be noticed. */
export function noteTables(
  tables: Set<string>,
  counts: (query: RootOperationNode) => boolean = () => true,
): KyselyPlugin {
  const collector = new TableCollector(tables);
  return {
    transformQuery({ node }) {
      if (counts(node)) collector.transformNode(node);
      return node;
    },
    transformResult: async ({ result }) => result,
  };
}
