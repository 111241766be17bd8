import { Fragment, type ReactElement, type ReactNode, useContext, useRef } from 'react';
import { View } from 'react-native';

import { ROUNDING_RULE } from '@/domain/statements';
import { Card } from '@/ui/card';
import { Divider } from '@/ui/divider';
import { HeroCard } from '@/ui/hero-card';
import { Icon } from '@/ui/icon';
import { RevealContext } from '@/ui/screen-scroll';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { AboutCard } from './about-card';
import { CITATIONS } from './citations';
import { CitationList } from './footnote';
import { FormulaEntry } from './formula-entry';
import { REFERENCE_SECTIONS } from './reference-sections';

const SECTIONS: { title: string; content: ReactNode }[] = [
  ...REFERENCE_SECTIONS.map(({ title, formulas }, sectionIndex) => ({
    title,
    content: formulas.map((formula, index) => (
      <FormulaEntry
        key={formula.title}
        entryNumber={`${sectionIndex + 1}.${index + 1}`}
        formula={formula}
      />
    )),
  })),
  {
    title: 'Rounding and limits',
    content: (
      <Card title="Rounding">
        <Text>{ROUNDING_RULE} A tie rounds away from zero: 2.05 becomes 2.1.</Text>
        <Divider />
        <Text role="heading" variant="heading">
          Limits
        </Text>
        <Text>
          A limit is compared with the rounded value that you see, and a value equal to a limit is
          within it. Green means within the limits of the case’s threshold set, not normal.
        </Text>
        <Text>The preinstalled ESC/ERS 2022 set holds the guideline’s limits.</Text>
        <CitationList citations={[CITATIONS.humbert]} />
      </Card>
    ),
  },
  { title: 'About Wedgeline', content: <AboutCard /> },
];

function TableOfContents({ onSelect }: { onSelect(sectionIndex: number): void }): ReactElement {
  return (
    <HeroCard>
      <View className="gap-1">
        <Text role="heading" variant="headline" color="onHero">
          How Wedgeline calculates
        </Text>
        <Text variant="meta" color="onHeroMuted">
          In the Calculator, tap a derived value to see its formula with that stage’s numbers.
        </Text>
      </View>
      <View className="-mb-2">
        {SECTIONS.map(({ title }, index) => (
          <Fragment key={title}>
            <Divider isOnHero />
            <Touchable
              accessibilityLabel={title}
              accessibilityHint="Scrolls to this section"
              onPress={() => onSelect(index)}
              className="min-h-target flex-row items-center gap-3"
            >
              <Text variant="figureSmall" color="onHeroMuted">
                {index + 1}
              </Text>
              <Text variant="bodyStrong" color="onHero" className="flex-1">
                {title}
              </Text>
              <Icon name="chevronDown" color="onHeroMuted" size={18} />
            </Touchable>
          </Fragment>
        ))}
      </View>
    </HeroCard>
  );
}

/** Must be rendered inside a scrolling `Screen`, which provides `RevealContext`. */
export function ReferenceContent(): ReactElement {
  const revealView = useContext(RevealContext);
  const sectionViews = useRef<(View | null)[]>([]);
  return (
    <>
      <TableOfContents onSelect={(index) => revealView(sectionViews.current[index] ?? null)} />
      {SECTIONS.map(({ title, content }, index) => (
        <View
          key={title}
          ref={(view) => {
            sectionViews.current[index] = view;
          }}
          collapsable={false}
          className="mt-3 gap-section"
        >
          <View className="flex-row items-baseline gap-2.5">
            <Text variant="figureLarge" color="primary">
              {index + 1}
            </Text>
            <Text role="heading" variant="headline" className="flex-1">
              {title}
            </Text>
          </View>
          {content}
        </View>
      ))}
    </>
  );
}
