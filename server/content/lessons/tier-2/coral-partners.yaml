title: Cities Built by Tiny Animals
tier: 2
steps:
  - read: Coral looks like rock, but it is built by soft animals called polyps, relatives of jellyfish. Each makes a small stony cup to live in.
  - spell: What are the tiny builders called?
    answer: polyps
    acceptedAnswers: [polyp]
  - read: Inside them live algae, which make food from sunlight and share it. If the sea gets too warm, the partnership breaks down and the coral turns white.
  - spell: What lives inside coral and makes food?
    answer: algae
    acceptedAnswers: [the algae]
  - read: Reefs cover less than one percent of the seafloor but shelter about 25 percent of ocean species. Divers now grow coral in nurseries to help repair them.
  - spell: About what percent of ocean species do reefs shelter?
    answer: 25
    acceptedAnswers: [twenty-five]
  - spell: Spell "shelter".
    answer: shelter
  - read: In the best partnerships, in the sea or on land, each side supplies something that the other lacks.
  - spell: What do you bring to a partnership?
