title: The Desert That Feeds a Forest
tier: 3
steps:
  - read: Every year, wind lifts millions of tons of dust from the Sahara. Satellites watch the tan clouds drift west across the Atlantic.
  - spell: What watches the dust from space?
    answer: satellites
    acceptedAnswers: [satellite]
  - read: The finest grains can stay in the air for a week and travel thousands of miles. They contain phosphorus, a nutrient that plants need.
  - spell: Which nutrient does the dust contain?
    answer: phosphorus
  - read: One NASA study estimated that about 28 million tons settle on the Amazon rainforest each year, helping to replace what heavy rain washes from the soil.
  - spell: Spell "rainforest".
    answer: rainforest
  - spell: About how many million tons settle there each year?
    answer: 28
    acceptedAnswers: [twenty-eight]
  - read: Scientists still debate the amount, but the largest hot desert helps to feed the largest tropical forest, an ocean away.
  - spell: How is your life connected to a place that you have never been?
