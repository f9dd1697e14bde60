title: Animals That Make Light
tier: 3
steps:
  - read: Below about 3,000 feet, the ocean gets no sunlight, yet it sparkles. Many of its animals make their own light with a chemical reaction. This is bioluminescence.
  - spell: Spell "bioluminescence".
    answer: bioluminescence
  - read: The anglerfish dangles a glowing lure to draw in prey. Some shrimp spit shining clouds to confuse attackers. Other creatures flash to find a mate.
  - spell: Which animal dangles a glowing lure?
    answer: anglerfish
    acceptedAnswers: [the anglerfish, an anglerfish]
  - read: One survey off California found that about three of every four animals seen could glow. Light may be one of the most common ways to communicate on Earth.
  - spell: At that rate, how many of 100 animals could glow?
    answer: 75
    acceptedAnswers: [seventy-five]
  - spell: If you could signal with light, what would your first signal mean?
