subskill: Rhetorical Synthesis
questions:
  - id: rhs-101
    difficulty: medium
    topic: Sargassum belts
    passage: |-
      While researching a topic, a student has taken the following notes:
      - *Sargassum* is a floating seaweed that forms a belt across the tropical Atlantic.
      - Satellites measure the area of sea surface it covers, though clouds can hide some of that area.
      - Nets measure its mass in the top five meters of water.
      - Strong winds temporarily push *Sargassum* a few meters below the surface.
      - Dying *Sargassum* sinks to the deep seafloor.
      - During one windy, cloudless week, a team’s satellite figure for a region fell by half.
      - Its net figure for the region did not change.
    stem: |-
      The student wants to reconcile the team’s two results without suggesting that either measurement was inaccurate. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Both measurements may well be accurate, since the area that *Sargassum* covers shrinks whenever the seaweed dies and sinks to the seafloor.'
        mistake: |-
          Sinking would explain the satellite result, but seaweed on the seafloor is out of the nets’ reach too. Their figure would have fallen, so the results aren’t reconciled.
      - text: 'The two results can be reconciled: the wind pushed much of the *Sargassum* under, so the satellite gave a false reading that the nets corrected.'
        mistake: |-
          Wind is the right cause, but “a false reading” faults the satellite. It measures surface cover, and surface cover really did fall that week.
      - text: 'Neither result need be doubted, for no clouds hid the surface from the satellite, and the nets sampled a full five meters of water.'
        mistake: |-
          This defends each measurement separately. It never explains how one figure could drop by half while the other held steady, so the apparent conflict remains.
      - text: 'Less of the sea was blanketed by the week’s end, yet its upper waters held no less weed, rough weather having driven much of it just under.'
        correct: true
    rationale: |-
      The tools measure different things: cover at the surface and mass in the top five meters. Both are right if seaweed left the surface but stayed near it, which is what wind causes.
      “Less of the sea was blanketed” accepts the satellite result, “no less weed” accepts the nets’, and rough weather connects them. To reconcile two results, test your explanation against each of them.

  - id: rhs-102
    difficulty: medium
    topic: Swiss alpine commons
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Many Swiss villages have managed alpine pastures as shared property for centuries.
      - A common rule barred households from grazing more cows than they could feed through the winter.
      - Historian Anne Girard wanted to know whether one village’s residents obeyed this rule.
      - She matched each household’s summer herd count against its recorded hay harvest.
      - Both sets of records date from 1780 to 1820.
      - She found that fewer than 5 percent of households exceeded the limit.
    stem: |-
      The student wants to explain how Girard conducted her study. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'To check for violations of a grazing rule, Girard compared the size of each household’s herd with the amount of hay it gathered.'
        correct: true
      - text: 'Girard conducted her study to learn whether the residents of one Swiss village had obeyed a rule governing their shared pasture.'
        mistake: |-
          The words “conducted her study” match the goal, but what follows is why she did the research. Her procedure is missing.
      - text: 'Girard’s study showed that between 1780 and 1820, fewer than 5 percent of a village’s households exceeded the grazing limit.'
        mistake: |-
          The dates and percentage sound like research details, but they report her result. Readers still wouldn’t know how she arrived at it.
      - text: 'The village that Girard studied managed its pasture by limiting each household to the number of cows it could feed through the winter.'
        mistake: |-
          This does describe a method, but it is the village’s method of managing a pasture, not Girard’s method of investigating the past.
    rationale: |-
      “How Girard conducted her study” asks for her method. The notes say that she matched herd counts against hay harvests, and only the sentence about comparing herds with hay describes that work.
      Notes about a study usually include a question, a method, and a result. Label them before you read the choices.

  - id: rhs-103
    difficulty: easy
    topic: beguine communities
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Beguines were religious women who formed communities in northern Europe beginning around 1200.
      - Like nuns, they devoted much of their time to prayer and charity.
      - Nuns took vows that bound them for life.
      - Beguines took no permanent vows and could leave their communities to marry.
      - Many beguines supported themselves by making cloth.
      - Their walled neighborhoods can still be seen in Belgian cities such as Bruges.
    stem: |-
      The student wants to emphasize a difference between beguines and nuns. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Beguines and nuns were religious women who devoted much of their time to prayer and charity.'
        mistake: |-
          Both groups are named, but the sentence tells what they had in common. The student wants something that set them apart.
      - text: 'Beguines, many of whom made cloth for a living, began forming communities around 1200.'
        mistake: |-
          These facts describe beguines alone. With no mention of nuns, readers can’t see any way in which the two groups differed.
      - text: 'Although beguine communities arose centuries ago, their walled neighborhoods can still be seen in Belgium.'
        mistake: |-
          “Although” sets up a contrast, but it is between the past and the present. Nuns never enter the sentence.
      - text: 'While nuns were bound by lifelong vows, beguines were free to leave their communities.'
        correct: true
    rationale: |-
      To show a difference, a sentence needs both groups and a point on which they were unlike. The notes offer one: nuns made vows for life, and beguines could leave. The sentence beginning “While nuns” sets those facts side by side.
      A contrast word isn’t enough, so confirm that the right two things are being contrasted.

  - id: rhs-104
    difficulty: hard
    topic: Leidenfrost effect
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Above a threshold temperature, a surface levitates water droplets on an insulating vapor layer (the Leidenfrost effect).
      - The effect hampers the spray cooling of hot metal.
      - Engineer Haruto Kondo sprayed smooth, grooved, and porous steel plates.
      - He expected both textures to raise the threshold by letting vapor escape.
      - The threshold was 210°C for smooth plates, 210°C for grooved plates, and 340°C for porous plates.
      - Below their thresholds, all plates cooled equally quickly.
    stem: |-
      The student wants to present the finding that ran counter to Kondo’s expectation, making clear what he had expected. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Kondo expected texture to raise the Leidenfrost threshold, but below their thresholds, textured plates cooled no more quickly than smooth ones.'
        mistake: |-
          “But” makes this sound like a failed prediction. He predicted where the threshold would lie, however, and cooling speed below it doesn’t test that.
      - text: 'Kondo found that the Leidenfrost threshold was 340°C for porous plates but only 210°C for both the grooved plates and the smooth ones.'
        mistake: |-
          The surprising result is among these numbers, but nothing says what Kondo expected. Readers couldn’t tell which figure ran counter to his prediction.
      - text: 'Kondo, who expected escaping vapor to alter the Leidenfrost threshold, found that porous plates differed from smooth ones by fully 130°C.'
        mistake: |-
          An expectation and a striking finding are both here. The porous plates did just what he predicted, though, so this is the wrong finding.
      - text: 'Droplets began to hover at the same temperature on grooved steel as on smooth, though Kondo had thought that grooves would delay the effect.'
        correct: true
    rationale: |-
      First work out which result was the surprise. Kondo expected both textures to raise the threshold. Pores did, but grooves left it at 210°C, the same as smooth steel. The sentence about droplets hovering “at the same temperature” reports this and states what he had thought.
      When notes don’t label a finding as unexpected, compare each result with the prediction yourself.

  - id: rhs-105
    difficulty: easy
    topic: Tagore’s self-translation
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Rabindranath Tagore (1861–1941) was an Indian poet who wrote mainly in Bengali.
      - He translated many of his own poems into English.
      - He often changed the poems considerably as he translated them.
      - For the English collection *Gitanjali* (1912), he turned rhymed Bengali songs into unrhymed prose poems.
      - The Irish poet W. B. Yeats wrote the collection’s introduction.
      - Tagore won the Nobel Prize in Literature in 1913.
    stem: |-
      The student wants to give a specific example of a change Tagore made when translating his work. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'In translating his songs for *Gitanjali*, Tagore replaced rhymed verse with unrhymed prose.'
        correct: true
      - text: 'Tagore often made considerable changes when he translated his Bengali poems into English.'
        mistake: |-
          This says that he made changes without identifying any. It is the general statement that an example would be used to support.
      - text: 'Tagore’s English collection *Gitanjali* appeared in 1912 with an introduction by W. B. Yeats.'
        mistake: |-
          The title and date are specific, but the sentence tells nothing about how the poems were altered on their way into English.
      - text: 'Tagore, who translated many of his own poems, won the Nobel Prize in Literature in 1913.'
        mistake: |-
          Translation is mentioned in passing, but the point here is an award. No change to any of his poems is described.
    rationale: |-
      The student needs one particular change. Only one note supplies it: for *Gitanjali*, Tagore turned rhymed songs into unrhymed prose poems. The sentence built on that note names both the work and what was altered.
      A specific example should let a reader answer “such as what?” If that question is still open, the choice is too general.

  - id: rhs-106
    difficulty: medium
    topic: seafloor magnetic stripes
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Lava cooling at mid-ocean ridges records the direction of Earth’s magnetic field.
      - Each reversal of the field starts a new magnetic “stripe” in the seafloor.
      - In recent geologic time, reversals have occurred every few hundred thousand years on average.
      - One exceptionally wide stripe is called the Cretaceous Quiet Zone.
      - It began forming about 121 million years ago.
      - The next reversal came about 83 million years ago.
    stem: |-
      The student wants to emphasize how long the Cretaceous Quiet Zone took to form. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The Cretaceous Quiet Zone, a magnetic stripe in the seafloor, began to form as long as 121 million years ago.'
        mistake: |-
          “As long as” sounds like duration, but this tells how long ago the stripe started. Without an endpoint, its time in formation is unknown.
      - text: 'Lava went on adding to a single stripe, the Cretaceous Quiet Zone, for nearly 40 million years before the field reversed.'
        correct: true
      - text: 'Unlike the Cretaceous Quiet Zone, recent stripes have taken an average of a few hundred thousand years to form.'
        mistake: |-
          This gives a length of time, but for the other stripes. It never says how long the Quiet Zone took, or even whether it took longer.
      - text: 'Formed from cooling lava, the Cretaceous Quiet Zone was exceptionally wide by the time the field reversed 83 million years ago.'
        mistake: |-
          The sentence stresses the stripe’s width and gives the date when it ended. Neither tells readers how many years it spent forming.
    rationale: |-
      The goal concerns a span of time. The stripe began about 121 million years ago and ended with the reversal about 83 million years ago, so it formed over roughly 38 million years. “For nearly 40 million years” conveys that span.
      Keep “how long” separate from “how long ago.” A single date can’t express a duration.

  - id: rhs-107
    difficulty: hard
    topic: beaver dam wetlands
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Streams often carry less nitrate, a pollutant, below beaver wetlands than above them.
      - Earlier studies measured only the size of this decline.
      - Nitrate absorbed by wetland plants returns to the water when they decay.
      - Nitrate converted to nitrogen gas by sediment microbes leaves the stream permanently.
      - Ecologist Amara Kariuki sought to determine which process accounts for more of the decline.
      - She added traceable nitrate to three wetlands.
      - Most of it ended up as gas.
    stem: |-
      The student wants to convey the aim of Kariuki’s study and how it differed from that of earlier research, without revealing her result. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Whereas earlier studies measured only the size of the nitrate decline below beaver wetlands, Kariuki added traceable nitrate to three such wetlands.'
        mistake: |-
          The contrast with earlier studies is there, and no result slips out. But adding traceable nitrate is what she did, not what she hoped to learn.
      - text: 'Others had established how much nitrate beaver wetlands take out of streams; Kariuki wondered whether most of it is gone for good or merely held in storage.'
        correct: true
      - text: 'Kariuki aimed to determine whether absorption by plants or conversion by microbes accounts for more of the nitrate decline below beaver wetlands.'
        mistake: |-
          This states her aim exactly and withholds the result. It omits the earlier research, however, so readers can’t see what was new about her question.
      - text: 'Aiming to go beyond earlier measurements of the nitrate decline below beaver wetlands, Kariuki traced most of that decline to sediment microbes.'
        mistake: |-
          An aim and the earlier work both appear, but tracing most of the decline to microbes is her result, which the student wants to hold back.
    rationale: |-
      Three things are required: her aim, the contrast with earlier work, and no result. “How much” sums up the earlier studies. “Gone for good or merely held in storage” restates her question, since microbes remove nitrate permanently while plants hold it temporarily. The answer stays hidden.
      Technical notes may be paraphrased by their consequences, so translate a plain-sounding choice before rejecting it.

  - id: rhs-108
    difficulty: easy
    topic: hip-hop sampling
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Sampling is the reuse of part of an existing recording in a new one.
      - James Brown’s “Funky Drummer” (1970) includes a short drum solo by Clyde Stubblefield.
      - “Fight the Power” (1989) is a song by the hip-hop group Public Enemy.
      - It samples Stubblefield’s solo.
      - “Mama Said Knock You Out” (1990) is a song by the solo rapper LL Cool J.
      - It also samples Stubblefield’s solo.
    stem: |-
      The student wants to emphasize a similarity between the two hip-hop songs. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: '“Fight the Power” and “Mama Said Knock You Out” both borrow the same drum solo from a James Brown recording.'
        correct: true
      - text: '“Fight the Power” was recorded by a group, whereas “Mama Said Knock You Out” is by a solo rapper.'
        mistake: |-
          The right two songs are compared, but “whereas” points out a difference in who made them. The goal calls for something shared.
      - text: 'Public Enemy’s “Fight the Power” samples a short drum solo played by Clyde Stubblefield.'
        mistake: |-
          The drum solo is the right detail, but just one hip-hop song is mentioned. Readers wouldn’t learn that the other uses it too.
      - text: 'LL Cool J released “Mama Said Knock You Out” twenty years after James Brown released “Funky Drummer.”'
        mistake: |-
          Two songs appear, but one is the source recording, not the second hip-hop song. The sentence also stresses a gap in time.
    rationale: |-
      The two hip-hop songs are “Fight the Power” and “Mama Said Knock You Out.” The word “also” in the last note shows what they share: each samples Stubblefield’s drum solo. The sentence saying that they “both borrow” it puts that likeness first.
      For a similarity, look for both subjects joined to one common feature.

  - id: rhs-109
    difficulty: hard
    topic: mobile money in Kenya
    passage: |-
      While researching a topic, a student has taken the following notes:
      - An economist compared M-Pesa, a Kenyan mobile money service, with three older ways of sending money to one rural district.
      - Banks charged a fee, were secure, and paid out only in a distant town.
      - Bus drivers charged a similar fee, were vulnerable to theft, and delivered to villages.
      - Traveling friends charged nothing, were vulnerable to theft, and delivered to villages.
      - M-Pesa charged a similar fee to banks, was secure, and paid out in villages.
      - Of the four, only banks would handle very large sums.
    stem: |-
      The student wants to identify the senders for whom switching to M-Pesa meant a gain with no accompanying loss, specifying the gain. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Senders who switched from banks gained payouts in their relatives’ own villages, with no loss of security and no real change in fees.'
        mistake: |-
          This lists a gain and two things that stayed the same, but it skips the last note. Former bank customers did lose something: the ability to send very large sums.
      - text: 'For senders who had relied on traveling friends, M-Pesa meant a gain in security with no accompanying loss of delivery to villages.'
        mistake: |-
          Village delivery wasn’t lost, but free service was. Friends charged nothing and M-Pesa charged a fee, so these senders faced a trade-off that the sentence leaves out.
      - text: 'People who had been paying to send cash by road found in M-Pesa a safer means that was no worse in any respect the economist examined.'
        correct: true
      - text: 'Switching cost the bus drivers’ customers nothing, since M-Pesa charged about as much as the drivers did and likewise reached the villages.'
        mistake: |-
          These are the right senders, and the absence of any loss is explained. But the sentence lists only ties, so their gain, protection from theft, is never specified.
    rationale: |-
      Compare M-Pesa with each older method on all four features. Bank customers lost the ability to send very large sums, and those who used friends lost free service. The bus drivers’ customers lost nothing and gained security.
      People “paying to send cash by road” are those customers, and “safer” is their gain. A sentence can be accurate and still omit the fact that disqualifies its example.

  - id: rhs-110
    difficulty: medium
    topic: settlement of Madagascar
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Madagascar is an island about 400 kilometers off the coast of East Africa.
      - Its main language is Malagasy.
      - Malagasy’s closest relatives are spoken on Borneo, a Southeast Asian island about 7,000 kilometers away.
      - This suggests that some of Madagascar’s early settlers came from Southeast Asia.
      - Archaeologists have found charred crop seeds at early settlements on Madagascar.
      - Most are from Asian crops, such as rice and mung beans, supporting the linguistic evidence.
    stem: |-
      The student wants to present the archaeological evidence to an audience already familiar with Madagascar and the origins of its language. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'On Madagascar, an East African island whose main language has relatives on Borneo, early sites have yielded seeds of Asian crops.'
        mistake: |-
          The seeds are here, but much of the sentence explains where Madagascar is and where its language comes from, which this audience already knows.
      - text: 'Because Malagasy’s closest relatives are spoken on Borneo, some of Madagascar’s settlers are thought to have come from Southeast Asia.'
        mistake: |-
          This presents the linguistic evidence, the part that the audience has heard before. The archaeologists’ discovery is left out entirely.
      - text: 'Charred remains of rice and mung beans found at Madagascar’s early settlements point to a connection with Asia, just as Malagasy does.'
        correct: true
      - text: 'Archaeologists working at early settlements on Madagascar have found evidence that supports what Malagasy suggests.'
        mistake: |-
          This rightly skips the background, but it skips the evidence too. Readers hear that something was found without learning what it was.
    rationale: |-
      These readers already know about the island and its language’s Asian roots, so the sentence should spend its words on what is new: the seeds. Naming the rice and mung beans presents the evidence, and “just as Malagasy does” relies on what the audience knows.
      For a familiar audience, cut the background but keep the news.
