title: Hit Songs of the Ocean
tier: 2
steps:
  - read: Male humpback whales sing long songs of moans, whoops and squeaks. The phrases repeat in order, and one song can last twenty minutes.
  - spell: At twenty minutes each, how many songs fit in an hour?
    answer: 3
    acceptedAnswers: [three]
  - spell: Spell "phrases".
    answer: phrases
  - read: Males in one region share a song, but fashions change. Scientists have tracked new songs spreading east from Australia across the Pacific, from one group to the next.
  - spell: Across which ocean did the songs spread?
    answer: Pacific
    acceptedAnswers: [the Pacific, Pacific Ocean]
  - read: In 1970, an album of whale song became a surprise hit. It helped turn people against whaling, and many humpback populations have since recovered.
  - spell: What did the album help turn people against?
    answer: whaling
    acceptedAnswers: [hunting, whale hunting, hunting whales]
  - spell: What do you think the whales might be expressing?
